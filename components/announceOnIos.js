import {AccessibilityInfo, Platform} from 'react-native';

/** Has VoiceOver speak `message` after its current speech. iOS has no live regions. */
export function announceOnIos(message) {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  }
}
