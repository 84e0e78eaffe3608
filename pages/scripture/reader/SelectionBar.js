import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {IconButton} from '../../../components/buttons/IconButton';
import {Row} from '../../../components/layout/Row';
import {IconTile} from '../../../components/media/IconTile';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {mergeVerses} from '../../../logic/scripture/highlights';
import {formatReference, serializeRanges} from '../../../logic/scripture/osis';
import {
  FIXED_SHAPE_FONT_SCALE,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../../../styles/metrics';
import {HighlightSwatches} from './HighlightSwatches';
import {useLabelLayout} from './useLabelLayout';
import {useVerseActions} from './useVerseActions';

/** Renders the highlight colors and the actions for the selected verse `positions`. */
export function SelectionBar({positions, highlightColors, onClose}) {
  const {colors, shadows} = useTheme();
  const insets = useSafeAreaInsets();
  const {isAbbreviated} = useLabelLayout(positions[0].bookId);
  const osis = serializeRanges(mergeVerses(positions));
  const actions = useVerseActions(osis);
  const barStyle = {
    backgroundColor: colors.surfaceVariant,
    paddingBottom: insets.bottom + SPACING.md,
  };

  return (
    <View
      style={[styles.bar, shadows.floating, barStyle]}
      testID="reader.selectionBar">
      <Row gap={0}>
        <AppText
          variant="title"
          aria-live="polite"
          numberOfLines={2}
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          style={styles.label}>
          {formatReference(osis, {isAbbreviated})}
        </AppText>
        <HighlightSwatches
          positions={positions}
          highlightColors={highlightColors}
          onDone={onClose}
        />
        <IconButton
          icon="close"
          label={translate('scripture.selection.clear')}
          onPress={onClose}
        />
      </Row>
      <View style={styles.actions}>
        {actions.map(({name, icon, onPress}) => (
          <AppPressable
            key={name}
            aria-label={translate(`scripture.selection.${name}`)}
            onPress={() => {
              onPress();
              onClose();
            }}
            style={styles.action}>
            <IconTile icon={icon} />
            <AppText
              variant="caption"
              align="center"
              maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
              {translate(`scripture.selection.${name}`)}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  label: {flex: 1, paddingLeft: SPACING.md},
  actions: {flexDirection: 'row'},
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
