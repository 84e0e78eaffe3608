import {StyleSheet, View} from 'react-native';

import {CardSegment} from '../../../components/lists/CardSegment';
import {VirtualList} from '../../../components/lists/VirtualList';
import {EmptyState} from '../../../components/states/EmptyState';
import {Notice} from '../../../components/states/Notice';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {SectionHeader} from '../../../components/text/SectionHeader';
import {useToday} from '../../../data/localTime';
import {translate} from '../../../logic/localization/translate';
import {groupReminderEntries} from '../../../logic/reminders/reminderList';
import {SPACING} from '../../../styles/metrics';
import {PermissionNotice} from '../../notifications/PermissionNotice';
import {FirstPullGate} from '../../sync/FirstPullGate';
import {ReminderRow} from '../ReminderRow';
import {useReminderActions} from '../useReminderActions';

const SINGLE_DATE_SECTIONS = ['today', 'tomorrow'];

function flattenSection({name, entries}) {
  return [
    {type: 'header', key: name},
    ...entries.map((entry, index) => ({
      type: 'row',
      key: entry.reminder.id,
      entry,
      impliedDate: SINGLE_DATE_SECTIONS.includes(name) ? entry.date : null,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ];
}

export function ReminderList({entries, isSelectionMissing, onOpen, onAdd}) {
  const today = useToday();
  const {setDone} = useReminderActions();

  function renderListItem({item}) {
    return item.type === 'header' ? (
      <SectionHeader
        title={translate(`reminders.sections.${item.key}`)}
        style={styles.sectionHeader}
      />
    ) : (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <ReminderRow
          {...item.entry}
          impliedDate={item.impliedDate}
          onOpen={onOpen}
          onSetDone={setDone}
          testID={`reminders.row.${item.key}`}
        />
      </CardSegment>
    );
  }

  return (
    <VirtualList
      data={groupReminderEntries(entries, today).flatMap(flattenSection)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderListItem}
      ItemSeparatorComponent={null}
      hasFloatingButton
      ListHeaderComponent={
        <View style={styles.notices}>
          <OfflineBanner />
          {isSelectionMissing && (
            <Notice
              tone="info"
              message={translate('reminders.actions.unavailable')}
            />
          )}
          {entries.length > 0 && <PermissionNotice />}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <FirstPullGate
            collection="reminders"
            offlineMessage={translate('reminders.empty.offline')}
            errorMessage={translate('reminders.empty.failed')}>
            <EmptyState
              icon="bell-outline"
              title={translate('reminders.empty.title')}
              message={translate('reminders.empty.message')}
              actionLabel={translate('reminders.empty.action')}
              actionIcon="plus"
              onAction={onAdd}
              testID="reminders.empty"
            />
          </FirstPullGate>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  notices: {gap: SPACING.md},
  sectionHeader: {paddingTop: SPACING.lg, paddingBottom: SPACING.md},
  empty: {paddingTop: SPACING.md},
});
