import {CheckMark} from '../media/CheckMark';
import {CheckOffPressable} from './CheckOffPressable';

/** Renders the checkbox that completes an item. */
export function CheckButton({isChecked, label, ...pressableProps}) {
  return (
    <CheckOffPressable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      {...pressableProps}>
      <CheckMark isChecked={isChecked} />
    </CheckOffPressable>
  );
}
