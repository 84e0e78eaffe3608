import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../components/buttons/IconButton';
import {Card} from '../../../components/layout/Card';
import {Row} from '../../../components/layout/Row';
import {PendingMarker} from '../../../components/states/PendingMarker';
import {AppText} from '../../../components/text/AppText';
import {usePassage} from '../../../data/bible';
import {useIsAwaitingRetry} from '../../../data/sync/syncHooks';
import {translate} from '../../../logic/localization/translate';
import {HIGHLIGHT_PALETTE} from '../../../styles/highlightColors';
import {RADIUS, SPACING} from '../../../styles/metrics';
import {PassageExcerpt} from '../PassageExcerpt';

export function HighlightCard({highlight: {osis, color, verseIds}, onRemove}) {
  const navigation = useNavigation();
  const passage = usePassage(osis);
  const isAwaitingRetry = useIsAwaitingRetry('highlights', verseIds.at(-1));

  return (
    <View>
      <Card onPress={() => navigation.push('Reader', {osis})}>
        <Row gap={SPACING.sm} style={styles.heading}>
          <View
            role="img"
            aria-label={translate('scripture.highlights.colorLabel', {
              color: translate(`scripture.colors.${color}`),
            })}
            style={[
              styles.swatch,
              {backgroundColor: HIGHLIGHT_PALETTE[color].swatch},
            ]}
          />
          <AppText variant="title" style={styles.label}>
            {passage.label}
          </AppText>
        </Row>
        <PassageExcerpt passage={passage} />
        {isAwaitingRetry && <PendingMarker />}
      </Card>
      <View style={styles.removeButton}>
        <IconButton
          icon="close"
          size={20}
          color="onSurfaceVariant"
          label={translate('scripture.highlights.remove', {
            label: passage.label,
          })}
          onPress={() => onRemove(verseIds)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingRight: SPACING.xxxl},
  label: {flex: 1},
  swatch: {width: 16, height: 16, borderRadius: RADIUS.pill},
  removeButton: {position: 'absolute', top: SPACING.xs, right: SPACING.xs},
});
