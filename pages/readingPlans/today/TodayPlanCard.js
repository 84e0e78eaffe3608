import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {IconTile} from '../../../components/media/IconTile';
import {Notice} from '../../../components/states/Notice';
import {PendingMarker} from '../../../components/states/PendingMarker';
import {useToday} from '../../../data/localTime';
import {useIsAwaitingRetry} from '../../../data/sync/syncHooks';
import {translate} from '../../../logic/localization/translate';
import {
  getProgress,
  isBehindSchedule,
} from '../../../logic/readingPlans/progress';
import {RADIUS, SPACING} from '../../../styles/metrics';
import {DayRow} from '../DayRow';
import {PlanProgressBar} from '../PlanProgressBar';
import {useToggleDay} from '../useToggleDay';

/** Stays mounted without `visibleDays`, so that a check-off that hides it can still offer Undo. */
export function TodayPlanCard({plan, days, visibleDays, offersUndo}) {
  const navigation = useNavigation();
  const today = useToday();
  const toggleDay = useToggleDay({plan, days, offersUndo});
  const isPending = useIsAwaitingRetry('readingPlans', plan.id);
  if (visibleDays.length === 0) {
    return null;
  }
  const isResuming = isBehindSchedule(visibleDays, today);

  return (
    <Card style={styles.card} testID={`today.plan.${plan.id}`}>
      {visibleDays.map((day) => (
        <DayRow
          key={day.id}
          planId={plan.id}
          day={day}
          leading={<IconTile discipline="bible" />}
          subtitle={translate('readingPlans.today.caption', {
            name: plan.name,
            number: day.number,
            dayCount: days.length,
          })}
          onToggle={toggleDay}
          testID={`today.plan.${plan.id}.day.${day.number}`}
        />
      ))}
      <View style={styles.footer}>
        <PlanProgressBar plan={plan} progress={getProgress(days)} />
        {isPending && <PendingMarker />}
        {isResuming && (
          <Notice
            message={translate('readingPlans.today.resume')}
            actionLabel={translate('readingPlans.catchUp.action')}
            onAction={() =>
              navigation.navigate('ReadingPlanDetail', {
                planId: plan.id,
                sheet: 'catchUp',
              })
            }
            style={styles.notice}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, paddingTop: SPACING.xs, gap: 0},
  footer: {padding: SPACING.lg, paddingTop: 0, gap: SPACING.sm},
  notice: {marginTop: SPACING.xs, borderRadius: RADIUS.tile},
});
