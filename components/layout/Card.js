import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS, SPACING} from '../../styles/metrics';
import {AppPressable} from '../buttons/AppPressable';

const TONE_COLORS = {
  surface: 'surface',
  hero: 'heroSurface',
  accent: 'accentContainer',
};

/** Renders a rounded container, which is a button when it has `onPress`. */
export function Card({tone = 'surface', style, ...containerProps}) {
  const {colors, shadows} = useTheme();
  const Container = containerProps.onPress ? AppPressable : View;

  return (
    <Container
      style={[
        styles.card,
        {backgroundColor: colors[TONE_COLORS[tone]]},
        tone === 'hero' && styles.hero,
        tone !== 'accent' && shadows.card,
        style,
      ]}
      {...containerProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.sm},
  hero: {padding: SPACING.xl},
});
