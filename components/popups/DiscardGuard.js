import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useImperativeHandle, useRef} from 'react';
import {Keyboard} from 'react-native';
import {DiscardSheet} from './DiscardSheet';
import {usePopup} from './usePopup';

/** Confirms leaving a page that `hasUnsavedChanges`, until `ref.current.allowExit()` is called. */
export function DiscardGuard({
  hasUnsavedChanges,
  ref,
  testID = 'discardGuard',
  ...sheetProps
}) {
  const navigation = useNavigation();
  const confirmation = usePopup();
  const isExitAllowedRef = useRef(false);

  useImperativeHandle(ref, () => ({
    allowExit() {
      isExitAllowedRef.current = true;
    },
  }));

  usePreventRemove(hasUnsavedChanges, ({data}) => {
    if (isExitAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      confirmation.open(data.action);
    }
  });

  function discardChanges() {
    confirmation.close();
    navigation.dispatch(confirmation.value);
  }

  return (
    <DiscardSheet
      isOpen={confirmation.isOpen}
      onConfirm={discardChanges}
      onClose={confirmation.close}
      testID={testID}
      {...sheetProps}
    />
  );
}
