import {ListCard} from '../../components/lists/ListCard';
import {usePopup} from '../../components/popups/usePopup';
import {ReminderSheet} from './detail/ReminderSheet';
import {ReminderRow} from './ReminderRow';
import {useReminderActions} from './useReminderActions';

/**
 * Renders a few `entries` and `lastRow` as one card, on another feature's page.
 * Keep it mounted without entries, so that removing the last one still offers Undo.
 */
export function ReminderCard({entries, impliedDate, lastRow, testID}) {
  const {setDone} = useReminderActions();
  const sheet = usePopup();

  return (
    <>
      {(entries.length > 0 || lastRow) && (
        <ListCard testID={testID}>
          {entries.map((entry) => (
            <ReminderRow
              key={entry.reminder.id}
              {...entry}
              impliedDate={impliedDate}
              onOpen={sheet.open}
              onSetDone={setDone}
              testID={`${testID}.${entry.reminder.id}`}
            />
          ))}
          {lastRow}
        </ListCard>
      )}
      <ReminderSheet
        entry={entries.find(({reminder}) => reminder.id === sheet.value)}
        onClose={sheet.close}
      />
    </>
  );
}
