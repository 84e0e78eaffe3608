import {StyleSheet, View} from 'react-native';

import {Row} from '../../components/layout/Row';
import {Landscape} from '../../components/media/Landscape';
import {AppText} from '../../components/text/AppText';
import {RADIUS} from '../../styles/metrics';

const COVER_SIZE = 56;

export function PlanHeading({plan, caption, titleVariant}) {
  return (
    <Row>
      <View style={styles.cover}>
        <Landscape seed={plan.id} isTile />
      </View>
      <View style={styles.titles}>
        <AppText variant={titleVariant} role="heading">
          {plan.name}
        </AppText>
        <AppText variant="caption">{caption}</AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  titles: {flex: 1},
});
