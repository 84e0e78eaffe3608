import {useContext} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useTheme} from 'react-native-paper';
import {getMaxFontScale, TYPOGRAPHY} from '../../styles/typography';
import {LiveText} from './LiveText';
import {MaxFontScaleContext} from './MaxFontScaleContext';

/** Renders text in a type role (`variant`) and a theme token (`color`). */
export function AppText({
  variant = 'body',
  color,
  align,
  maxFontSizeMultiplier,
  style,
  ...textProps
}) {
  const {colors} = useTheme();
  const areaMaxFontScale = useContext(MaxFontScaleContext);
  const isSecondary = variant === 'caption' || variant === 'overline';
  const defaultColor = isSecondary ? 'onSurfaceVariant' : 'onSurface';
  const isLive = textProps.role === 'alert' || Boolean(textProps['aria-live']);
  const TextComponent = isLive ? LiveText : Text;

  return (
    <TextComponent
      maxFontSizeMultiplier={
        maxFontSizeMultiplier ?? areaMaxFontScale ?? getMaxFontScale(variant)
      }
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        {color: colors[color ?? defaultColor], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // A browser would not shrink a text below its longest word.
  text: {minWidth: 0},
});
