import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppPressable} from '../../../components/buttons/AppPressable';
import {Chip} from '../../../components/buttons/Chip';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {getChapterCount} from '../../../logic/scripture/chapters';
import {
  CONTROL_HEIGHT,
  FIXED_SHAPE_FONT_SCALE,
  RADIUS,
  SPACING,
} from '../../../styles/metrics';

export function ChapterGrid({bookId, currentChapter, onSelect, onBack}) {
  const {colors} = useTheme();
  const chapters = Array.from(
    {length: getChapterCount(bookId)},
    (_, index) => index + 1,
  );

  return (
    <>
      <View style={styles.back}>
        <Chip
          label={translate('scripture.picker.allBooks')}
          icon="chevron-left"
          tone="tonal"
          onPress={onBack}
        />
      </View>
      <View style={styles.grid}>
        {chapters.map((chapter) => {
          const isCurrent = chapter === currentChapter;
          const backgroundColor = isCurrent
            ? colors.primary
            : colors.background;
          return (
            <AppPressable
              key={chapter}
              aria-label={translate('scripture.picker.chapter', {chapter})}
              onPress={() => onSelect(chapter)}
              style={styles.cell}>
              <View style={[styles.tile, {backgroundColor}]}>
                <AppText
                  variant="title"
                  color={isCurrent ? 'onPrimary' : 'onSurface'}
                  maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
                  {chapter}
                </AppText>
              </View>
            </AppPressable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  back: {alignItems: 'flex-start'},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -SPACING.xs,
  },
  cell: {width: '20%', padding: SPACING.xs},
  tile: {
    height: CONTROL_HEIGHT,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
