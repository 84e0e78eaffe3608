import {StyleSheet, View} from 'react-native';
import {
  BAR_FONT_SCALE,
  FIXED_SHAPE_FONT_SCALE,
  RADIUS,
  SPACING,
} from '../../styles/metrics';
import {Card} from '../layout/Card';
import {AppText} from '../text/AppText';
import {Landscape} from './Landscape';

/** Renders a landscape card that grows downward so that its text stays on the dark ground. */
export function CoverCard({
  seed,
  overline,
  title,
  caption,
  style,
  ...cardProps
}) {
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      <Landscape seed={seed} style={styles.landscape} />
      <View style={styles.sceneSpacer} />
      <View style={styles.text}>
        {Boolean(overline) && (
          <AppText
            variant="overline"
            color="onHeroVariant"
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
            style={styles.overline}>
            {overline}
          </AppText>
        )}
        <AppText
          variant="headline"
          color="onHero"
          style={!overline && styles.titleWithoutOverline}>
          {title}
        </AppText>
        {Boolean(caption) && (
          <AppText
            variant="caption"
            color="onHero"
            maxFontSizeMultiplier={BAR_FONT_SCALE}>
            {caption}
          </AppText>
        )}
      </View>
    </Card>
  );
}

// The widths and the margin keep each line of text to the left of the stream.
const styles = StyleSheet.create({
  card: {padding: 0, gap: 0},
  landscape: {borderRadius: RADIUS.card},
  sceneSpacer: {width: '100%', aspectRatio: 390 / 143},
  text: {width: '70%', paddingLeft: SPACING.lg, paddingBottom: SPACING.lg},
  overline: {width: '80%', marginBottom: 2},
  titleWithoutOverline: {marginTop: SPACING.xl},
});
