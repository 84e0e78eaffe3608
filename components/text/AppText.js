import {Text} from 'react-native';
import {useTheme} from 'react-native-paper';
import {getMaxFontScale, TYPOGRAPHY} from '../../styles/typography';
import {LiveText} from './LiveText';

/** Renders text in a type role (`variant`) and a theme token (`color`). */
export function AppText({variant = 'body', color, align, style, ...textProps}) {
  const {colors} = useTheme();
  const isSecondary = variant === 'caption' || variant === 'overline';
  const defaultColor = isSecondary ? 'onSurfaceVariant' : 'onSurface';
  const isLive = textProps.role === 'alert' || Boolean(textProps['aria-live']);
  const TextComponent = isLive ? LiveText : Text;

  return (
    <TextComponent
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        TYPOGRAPHY[variant],
        {color: colors[color ?? defaultColor], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
