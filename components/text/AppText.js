import {Text} from 'react-native';
import {useTheme} from 'react-native-paper';
import {MAX_FONT_SCALES, TYPOGRAPHY} from '../../styles/typography';

/** Renders text in a type role (`variant`) and a theme token (`color`). */
export function AppText({variant = 'body', color, align, style, ...textProps}) {
  const {colors} = useTheme();
  const isSecondary = variant === 'caption' || variant === 'overline';
  const defaultColor = isSecondary ? 'onSurfaceVariant' : 'onSurface';

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TYPOGRAPHY[variant],
        {color: colors[color ?? defaultColor], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
