import {Appearance} from 'react-native';

/** Applies `light`, `dark` or `system` to the keyboard, pickers, menus and share sheet. */
export function setNativeAppearance(appearance) {
  Appearance.setColorScheme(
    appearance === 'system' ? 'unspecified' : appearance,
  );
}
