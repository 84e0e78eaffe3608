import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import {useTheme} from 'react-native-paper';

/** Renders an icon in a theme token (`color`), hidden from screen readers. */
export function AppIcon({name, size = 24, color = 'onSurface', style}) {
  const {colors} = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={[{width: size, lineHeight: size}, style]}
    />
  );
}
