import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Chip} from '../../../components/buttons/Chip';
import {IconButton} from '../../../components/buttons/IconButton';
import {Row} from '../../../components/layout/Row';
import {translate} from '../../../logic/localization/translate';
import {
  getNextChapter,
  getPreviousChapter,
} from '../../../logic/scripture/chapters';
import {SPACING} from '../../../styles/metrics';

export function ChapterBar({position, onOpenChapter, footer}) {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const previousChapter = getPreviousChapter(position);
  const nextChapter = getNextChapter(position);
  const barStyle = {
    borderTopColor: colors.outlineVariant,
    paddingBottom: insets.bottom + SPACING.sm,
  };

  return (
    <View style={[styles.bar, barStyle]}>
      {footer ?? (
        <Row justify="space-between">
          <IconButton
            icon="chevron-left"
            variant="tonal"
            label={translate('scripture.reader.previous')}
            isDisabled={!previousChapter}
            onPress={() => onOpenChapter(previousChapter)}
          />
          <Chip
            icon="marker"
            tone="inset"
            label={translate('scripture.highlights.title')}
            onPress={() => navigation.navigate('Highlights')}
          />
          <IconButton
            icon="chevron-right"
            variant="tonal"
            label={translate('scripture.reader.next')}
            isDisabled={!nextChapter}
            onPress={() => onOpenChapter(nextChapter)}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
});
