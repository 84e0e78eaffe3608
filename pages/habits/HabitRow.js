import {useNavigation} from '@react-navigation/native';

import {extendTestID} from '../../components/extendTestID';
import {ListRow} from '../../components/lists/ListRow';
import {IconTile} from '../../components/media/IconTile';
import {PendingMarker} from '../../components/states/PendingMarker';
import {useIsAwaitingRetry} from '../../data/sync/syncHooks';

/** Renders a `ListRow` that opens `habit` and marks a change that is held up. */
export function HabitRow({
  habit,
  hasPendingLog = false,
  testID,
  children,
  ...rowProps
}) {
  const navigation = useNavigation();
  const isHabitPending = useIsAwaitingRetry('habits', habit.id);

  return (
    <ListRow
      leading={<IconTile discipline={habit.discipline} />}
      title={habit.name}
      onPress={() => navigation.navigate('HabitDetail', {habitId: habit.id})}
      testID={testID}
      {...rowProps}>
      {children}
      {(isHabitPending || hasPendingLog) && (
        <PendingMarker testID={extendTestID(testID, 'pendingMarker')} />
      )}
    </ListRow>
  );
}
