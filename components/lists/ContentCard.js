import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../styles/metrics';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {LandscapeTile} from '../media/LandscapeTile';
import {AppText} from '../text/AppText';
import {LinkedText} from '../text/LinkedText';

/** Renders a list item with a landscape tile, on which `badge` is centered. */
export function ContentCard({
  seed,
  badge,
  overline,
  overlineColor,
  title,
  caption,
  children,
  ...cardProps
}) {
  return (
    <Card style={styles.card} {...cardProps}>
      <Row>
        <LandscapeTile seed={seed} size={76}>
          {badge}
        </LandscapeTile>
        <View style={styles.text}>
          <AppText variant="overline" color={overlineColor}>
            {overline}
          </AppText>
          <AppText variant="subheadline">{title}</AppText>
          <LinkedText variant="caption" numberOfLines={2} isInButton>
            {caption}
          </LinkedText>
          {children}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.md},
  text: {flex: 1, gap: 2},
});
