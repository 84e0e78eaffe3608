import {StyleSheet, View} from 'react-native';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {Row} from '../../../components/layout/Row';
import {AppIcon} from '../../../components/media/AppIcon';
import {useDeleteHighlights, useSaveHighlights} from '../../../data/highlights';
import {translate} from '../../../logic/localization/translate';
import {HIGHLIGHT_COLORS} from '../../../logic/scripture/highlights';
import {serializePosition} from '../../../logic/scripture/osis';
import {HIGHLIGHT_PALETTE} from '../../../styles/highlightColors';
import {RADIUS, TOUCH_TARGET} from '../../../styles/metrics';

/** Highlights `positions`. The color that all of them have removes the highlight. */
export function HighlightSwatches({positions, highlightColors, onDone}) {
  const {mutate: saveHighlights} = useSaveHighlights();
  const {mutate: deleteHighlights} = useDeleteHighlights();
  const verseIds = positions.map(serializePosition);

  return (
    <Row gap={0}>
      {HIGHLIGHT_COLORS.map((color) => {
        const isApplied = positions.every(
          ({verse}) => highlightColors?.[verse] === color,
        );
        const labelKey = isApplied ? 'removeHighlight' : 'highlight';
        return (
          <AppPressable
            key={color}
            aria-label={translate(`scripture.selection.${labelKey}`, {
              color: translate(`scripture.colors.${color}`),
            })}
            onPress={() =>
              isApplied
                ? deleteHighlights(verseIds, {onSuccess: onDone})
                : saveHighlights({verseIds, color}, {onSuccess: onDone})
            }
            style={[styles.centered, styles.touchTarget]}>
            <View
              style={[
                styles.centered,
                styles.swatch,
                {backgroundColor: HIGHLIGHT_PALETTE[color].swatch},
              ]}>
              {isApplied && (
                <AppIcon name="check" size={18} color="heroSurface" />
              )}
            </View>
          </AppPressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
  touchTarget: {width: TOUCH_TARGET, height: TOUCH_TARGET},
  swatch: {width: 30, height: 30, borderRadius: RADIUS.pill},
});
