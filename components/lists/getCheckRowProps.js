import {CheckMark} from '../media/CheckMark';

/** Returns the props that make a `ListRow` the checkbox of `id` in a multiple choice. */
export function getCheckRowProps({id, selectedIds, onChange}) {
  const isChecked = selectedIds.includes(id);
  return {
    role: 'checkbox',
    'aria-checked': isChecked,
    titleVariant: 'bodyMedium',
    hasChevron: false,
    indicator: <CheckMark isChecked={isChecked} size={24} />,
    onPress: () =>
      onChange(
        isChecked
          ? selectedIds.filter((selectedId) => selectedId !== id)
          : [...selectedIds, id],
      ),
  };
}
