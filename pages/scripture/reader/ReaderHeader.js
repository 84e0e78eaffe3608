import {useNavigation} from '@react-navigation/native';

import {Chip} from '../../../components/buttons/Chip';
import {IconButton} from '../../../components/buttons/IconButton';
import {PageHeader} from '../../../components/layout/PageHeader';
import {Row} from '../../../components/layout/Row';
import {usePopup} from '../../../components/popups/usePopup';
import {translate} from '../../../logic/localization/translate';
import {formatChapter} from '../../../logic/scripture/osis';
import {FIXED_SHAPE_FONT_SCALE, SPACING} from '../../../styles/metrics';
import {BibleSettingSheet} from '../BibleSettingSheet';
import {ChapterPicker} from './ChapterPicker';
import {TextSizeSheet} from './TextSizeSheet';
import {useLabelLayout} from './useLabelLayout';

export function ReaderHeader({reader}) {
  const navigation = useNavigation();
  const {isNarrow, isAbbreviated} = useLabelLayout(reader.position.bookId);
  const {value: sheetName, open: openSheet, close: closeSheet} = usePopup();
  const {position, translation} = reader;
  const translationKey = `scripture.bibleTranslation.${translation}`;

  return (
    <>
      <PageHeader
        headerContent={
          <Row gap={SPACING.xs} isWrapping>
            <Chip
              label={formatChapter(position, {isAbbreviated})}
              aria-label={translate('scripture.reader.chooseChapter', {
                chapter: formatChapter(position),
              })}
              tone="tonal"
              maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
              trailingIcon={isNarrow ? undefined : 'chevron-down'}
              onPress={() => openSheet('chapter')}
              testID="reader.chapterButton"
            />
            <Chip
              label={translate(`${translationKey}.abbreviation`)}
              aria-label={translate('common.labelWithValue', {
                label: translate('scripture.bibleTranslation.title'),
                value: translate(`${translationKey}.name`),
              })}
              tone="inset"
              maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
              onPress={() => {
                // A selected verse may not exist in the other translation.
                reader.clearSelection();
                openSheet('translation');
              }}
              testID="reader.translationButton"
            />
          </Row>
        }
        actions={
          <>
            <IconButton
              icon="magnify"
              label={translate('scripture.search.title')}
              onPress={() => navigation.navigate('BibleSearch')}
            />
            <IconButton
              icon="format-size"
              label={translate('scripture.reader.textSize')}
              onPress={() => openSheet('textSize')}
            />
          </>
        }
        testID="reader"
      />
      {sheetName === 'chapter' && (
        <ChapterPicker
          position={position}
          onSelect={(chapterPosition) => {
            reader.openChapter(chapterPosition);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      <BibleSettingSheet
        field="bibleTranslation"
        isOpen={sheetName === 'translation'}
        onClose={closeSheet}
      />
      <TextSizeSheet
        isOpen={sheetName === 'textSize'}
        value={reader.textSizePercent}
        onChange={reader.setTextSizePercent}
        onClose={closeSheet}
      />
    </>
  );
}
