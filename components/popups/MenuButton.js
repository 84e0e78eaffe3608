import {IconButton} from '../buttons/IconButton';
import {ActionSheet} from './ActionSheet';
import {usePopup} from './usePopup';

/** Renders a button that opens an `ActionSheet` of `actions`, of which falsy ones are omitted. */
export function MenuButton({
  icon = 'dots-vertical',
  label,
  title = label,
  actions,
  testID,
}) {
  const menu = usePopup();

  return (
    <>
      <IconButton
        icon={icon}
        label={label}
        onPress={() => menu.open()}
        testID={`${testID}Button`}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        title={title}
        actions={actions.filter(Boolean)}
        onClose={menu.close}
        testID={testID}
      />
    </>
  );
}
