import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {useAgeText} from '../../../pages/feed/useAgeText';
import {SPACING} from '../../../styles/metrics';
import {useIsNarrow} from '../layout/useIsNarrow';

/** Renders one entry of a queue: a heading and `children` with `actions` beside them or, in a narrow window, below. */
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
  const isNarrow = useIsNarrow();

  return (
    <Card role="article" style={[styles.card, !isNarrow && styles.columns]}>
      <View style={styles.body}>
        <Row isWrapping>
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
      <View style={[styles.actions, !isNarrow && styles.actionColumn]}>
        {actions}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.lg, padding: SPACING.xl},
  columns: {flexDirection: 'row', gap: SPACING.xxl},
  body: {flexGrow: 1, flexShrink: 1, gap: SPACING.md},
  titles: {flex: 1, flexBasis: 180},
  actions: {gap: SPACING.sm},
  actionColumn: {width: 190},
});
