import {useNavigation} from '@react-navigation/native';

import {SectionHeader} from '../../../components/text/SectionHeader';
import {useToday} from '../../../data/localTime';
import {useReadingPlans} from '../../../data/readingPlans';
import {useUserField} from '../../../data/users';
import {translate} from '../../../logic/localization/translate';
import {
  listTodayDays,
  listUnreadDays,
} from '../../../logic/readingPlans/progress';
import {TodayPlanCard} from './TodayPlanCard';

/** Renders the readings of Today, or nothing if no plan has one. */
export function ReadingSection() {
  const navigation = useNavigation();
  const today = useToday();
  const hidesCompleted = useUserField('hidesCompleted');
  const {data: entries = []} = useReadingPlans();
  const todayEntries = entries.map((entry) => {
    const todayDays = listTodayDays(entry.days, today);
    return {
      ...entry,
      visibleDays: hidesCompleted ? listUnreadDays(todayDays) : todayDays,
    };
  });

  return (
    <>
      {todayEntries.some(({visibleDays}) => visibleDays.length > 0) && (
        <SectionHeader
          title={translate('readingPlans.today.title')}
          actionLabel={translate('common.seeAll')}
          onAction={() => navigation.navigate('ReadingPlans')}
          testID="today.readingHeader"
        />
      )}
      {todayEntries.map((entry) => (
        <TodayPlanCard
          key={entry.plan.id}
          offersUndo={hidesCompleted}
          {...entry}
        />
      ))}
    </>
  );
}
