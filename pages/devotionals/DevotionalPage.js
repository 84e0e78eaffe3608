import {IconButton} from '../../components/buttons/IconButton';
import {Page} from '../../components/layout/Page';
import {useDevotional} from '../../data/devotionals';
import {useToday} from '../../data/localTime';
import {translate} from '../../logic/localization/translate';
import {useFormatters} from '../../services/useFormatters';
import {DevotionalContent} from './DevotionalContent';
import {MissingDevotionalState} from './MissingDevotionalState';

export function DevotionalPage({navigation, route}) {
  const today = useToday();
  const date = route.params?.date ?? today;
  const devotional = useDevotional(date);
  const {formatDate} = useFormatters();

  return (
    <Page
      title={translate('devotionals.title')}
      subtitle={devotional && formatDate(date, 'full')}
      actions={
        <IconButton
          icon="history"
          label={translate('devotionals.pastDays')}
          onPress={() =>
            navigation.navigate('Devotionals', undefined, {pop: true})
          }
          testID="devotional.pastDaysButton"
        />
      }
      testID="devotional.page">
      {devotional && <DevotionalContent devotional={devotional} date={date} />}
      {devotional === null && <MissingDevotionalState />}
    </Page>
  );
}
