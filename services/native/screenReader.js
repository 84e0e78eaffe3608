import {AccessibilityInfo} from 'react-native';

export const screenReader = {
  focusDialog: (view) =>
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
