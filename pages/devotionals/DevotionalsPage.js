import {Page} from '../../components/layout/Page';
import {ContentCard} from '../../components/lists/ContentCard';
import {VirtualList} from '../../components/lists/VirtualList';
import {useDevotionalSchedule} from '../../data/devotionals';
import {useToday} from '../../data/localTime';
import {listDevotionalDays} from '../../logic/devotionals/schedule';
import {getDateStyle} from '../../logic/localization/formatters';
import {translate} from '../../logic/localization/translate';
import {useFormatters} from '../../services/useFormatters';
import {MissingDevotionalState} from './MissingDevotionalState';

export function DevotionalsPage({navigation}) {
  const today = useToday();
  const {data: schedule} = useDevotionalSchedule();
  const {formatDate} = useFormatters();

  function formatDay(date) {
    if (date === today) {
      return translate('devotionals.today');
    }
    return formatDate(date, getDateStyle({date, today, style: 'full'}));
  }

  return (
    <Page
      title={translate('devotionals.listTitle')}
      isScrollable={false}
      testID="devotionals.page">
      {schedule && (
        <VirtualList
          data={listDevotionalDays(schedule, today)}
          keyExtractor={({date}) => date}
          renderItem={({item: {date, devotional}}) => (
            <ContentCard
              seed={date}
              overline={formatDay(date)}
              title={devotional.title}
              caption={devotional.passageRef}
              onPress={() => navigation.navigate('Devotional', {date})}
              testID={`devotionals.day.${date}`}
            />
          )}
          ListEmptyComponent={MissingDevotionalState}
        />
      )}
    </Page>
  );
}
