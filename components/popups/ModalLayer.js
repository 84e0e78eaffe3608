import {StyleSheet, View} from 'react-native';
import {useIsCovered} from './modalStack';

/**
 * Hides its children from VoiceOver and TalkBack while a modal covers them.
 * `aria-modal` does that only in a browser.
 */
export function ModalLayer({modalId, style, ...viewProps}) {
  const isCovered = useIsCovered(modalId);

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={[styles.layer, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({layer: {flex: 1}});
