import {Page} from '../../../components/layout/Page';
import {Sheet} from '../../../components/popups/Sheet';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';
import {HabitSharingCard} from '../../activity/habit/HabitSharingCard';
import {DayCounter} from './DayCounter';
import {HabitActions} from './HabitActions';
import {HabitCalendar} from './HabitCalendar';
import {HabitFooter} from './HabitFooter';
import {HabitHeading} from './HabitHeading';
import {HabitNotice} from './HabitNotice';
import {HabitStatistics} from './HabitStatistics';
import {useHabitDetail} from './useHabitDetail';

export function HabitDetail({habit, counts, onDelete}) {
  const {formatDate} = useFormatters();
  const {today, progress, daySheet, getDay, stepDay, editDay} = useHabitDetail({
    habit,
    counts,
  });

  return (
    <Page
      actions={<HabitActions habit={habit} onDelete={onDelete} />}
      footer={
        <HabitFooter habit={habit} day={getDay(today)} onStep={stepDay} />
      }
      testID="habitDetail.page">
      <HabitHeading habit={habit} />
      {progress && <HabitStatistics progress={progress} />}
      <HabitNotice habit={habit} streak={progress?.streak} today={today} />
      <HabitCalendar
        today={today}
        graceDates={progress?.streak.graceDates}
        getDay={getDay}
        onDayPress={editDay}
      />
      <HabitSharingCard habit={habit} streakLength={progress?.streak.length} />
      {daySheet.isOpen && (
        <Sheet
          title={formatDate(daySheet.value, 'full')}
          onClose={daySheet.close}
          testID="habitDetail.daySheet">
          <DayCounter
            label={translate('habits.detail.dayCount')}
            day={getDay(daySheet.value)}
            onStep={stepDay}
            testID="habitDetail.dayCounter"
          />
        </Sheet>
      )}
    </Page>
  );
}
