import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {VirtualList} from '../../../components/lists/VirtualList';
import {SectionHeader} from '../../../components/text/SectionHeader';
import {useUpdateReadingPlan} from '../../../data/readingPlans';
import {translate} from '../../../logic/localization/translate';
import {
  getProgress,
  listUnreadDays,
} from '../../../logic/readingPlans/progress';
import {SPACING} from '../../../styles/metrics';
import {useToggleDay} from '../useToggleDay';
import {PlanDayCard} from './PlanDayCard';

/** Counts the leading read days, except the last of them, which gives the next day its context. */
function countCollapsibleDays(days) {
  const {nextDay} = getProgress(days);
  return nextDay ? Math.max(0, days.indexOf(nextDay) - 1) : 0;
}

/** Renders `children` above the days, which start near the next unread one. */
export function PlanDayList({plan, days, children}) {
  const {hidesCompleted = false} = plan;
  const hasReadDay = days.some(({readDate}) => readDate);
  const {mutate: updatePlan} = useUpdateReadingPlan(plan.id);
  const toggleDay = useToggleDay({plan, days, offersUndo: hidesCompleted});
  const [collapsedCount, setCollapsedCount] = useState(() =>
    countCollapsibleDays(days),
  );

  return (
    <VirtualList
      data={hidesCompleted ? listUnreadDays(days) : days.slice(collapsedCount)}
      keyExtractor={(day) => day.id}
      renderItem={({item}) => (
        <PlanDayCard planId={plan.id} day={item} onToggle={toggleDay} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionHeader
            title={translate('readingPlans.detail.days')}
            actionLabel={translate(
              hidesCompleted
                ? 'readingPlans.detail.showCompleted'
                : 'readingPlans.detail.hideCompleted',
            )}
            onAction={
              hasReadDay
                ? () => updatePlan({hidesCompleted: !hidesCompleted})
                : undefined
            }
            testID="planDetail.daysHeader"
          />
          {!hidesCompleted && collapsedCount > 0 && (
            <Button
              label={translate('readingPlans.detail.showEarlier', {
                count: collapsedCount,
              })}
              icon="chevron-up"
              variant="tonal"
              isCompact
              onPress={() => setCollapsedCount(0)}
            />
          )}
        </View>
      }
      testID="planDetail.days"
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md, paddingBottom: SPACING.md},
});
