import {AppIcon} from '../media/AppIcon';
import {ListRow} from './ListRow';

/** Renders one option of a single choice as a list row. */
export function RadioRow({isSelected, ...rowProps}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      indicator={
        <AppIcon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'outline'}
        />
      }
      {...rowProps}
    />
  );
}
