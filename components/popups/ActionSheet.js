import {ListCard} from '../lists/ListCard';
import {ListRow} from '../lists/ListRow';
import {Sheet} from './Sheet';

/** Renders a menu that closes before it runs the chosen action. */
export function ActionSheet({actions, onClose, ...sheetProps}) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <ListCard>
        {actions.map(({label, onPress, ...rowProps}) => (
          <ListRow
            key={label}
            title={label}
            hasChevron={false}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
