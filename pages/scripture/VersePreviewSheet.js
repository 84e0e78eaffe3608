import {StackActions, useNavigation} from '@react-navigation/native';

import {Button} from '../../components/buttons/Button';
import {Sheet} from '../../components/popups/Sheet';
import {AppText} from '../../components/text/AppText';
import {usePassage} from '../../data/bible';
import {translate} from '../../logic/localization/translate';
import {PassageText} from './PassageText';
import {useOpenInBibleApp} from './useOpenInBibleApp';

/** With `isInSheet` it has no reader button, because the sheet below would cover the reader. */
export function VersePreviewSheet({osis, isInSheet, onClose}) {
  const navigation = useNavigation();
  const passage = usePassage(osis);
  const openInBibleApp = useOpenInBibleApp();

  return (
    <Sheet
      title={passage.label}
      onClose={onClose}
      footer={
        <>
          {!isInSheet && (
            <Button
              label={translate('scripture.readChapter')}
              icon="book-open-page-variant-outline"
              onPress={() => {
                onClose();
                navigation.dispatch(StackActions.push('Reader', {osis}));
              }}
            />
          )}
          <Button
            label={translate('scripture.openInBibleApp')}
            icon="open-in-new"
            variant="tonal"
            onPress={() => {
              onClose();
              openInBibleApp(osis);
            }}
          />
        </>
      }
      testID="versePreview">
      <PassageText passage={passage} />
      <AppText variant="caption">
        {translate(`scripture.bibleTranslation.${passage.translation}.name`)}
      </AppText>
    </Sheet>
  );
}
