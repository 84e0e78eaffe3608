import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {useAgeText} from '../../../pages/feed/useAgeText';
import {SPACING} from '../../../styles/metrics';

/** Renders one entry of a queue: a heading and `children` at the left, its age and `actions` at the right. */
export function QueueCard({
  leading,
  title,
  details,
  tag,
  createdAt,
  actions,
  children,
}) {
  const age = useAgeText(createdAt);

  return (
    <Card role="article" style={styles.card}>
      <View style={styles.body}>
        <Row>
          {leading}
          <View style={styles.titles}>
            <AppText variant="title" role="heading" aria-level={2}>
              {title}
            </AppText>
            <AppText variant="caption" selectable>
              {[...details, age].filter(Boolean).join(' · ')}
            </AppText>
          </View>
          {tag}
        </Row>
        {children}
      </View>
      <View style={styles.actions}>{actions}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: SPACING.xxl, padding: SPACING.xl},
  body: {flex: 1, gap: SPACING.md},
  titles: {flex: 1},
  actions: {width: 190, gap: SPACING.sm},
});
