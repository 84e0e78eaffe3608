import {KeyboardController} from 'react-native-keyboard-controller';

import {usePopup} from '../../../components/popups/usePopup';
import {useToday} from '../../../data/localTime';
import {buildPromptFields} from '../../../logic/journal/entries';
import {createPassageBlocks} from '../../../logic/journal/insertion';
import {getDailyPrompt} from '../../../logic/journal/prompts';
import {createTemplateBlocks} from '../../../logic/journal/templates';
import {translate} from '../../../logic/localization/translate';

/** Returns what can be added to an entry, and the state of the sheets that add it. */
export function useInsertActions({
  entry,
  body,
  composer,
  changeFields,
  flushChanges,
}) {
  const today = useToday();
  const sheet = usePopup();

  /** The system can end the app while a camera or a picker is open, so the text is saved first. */
  async function openAfterSaving(openOverlay) {
    KeyboardController.dismiss();
    await flushChanges();
    openOverlay();
  }

  function createAction(name, icon, openOverlay) {
    return {
      label: translate(`journal.insert.${name}`),
      icon,
      onPress: () => openAfterSaving(openOverlay),
    };
  }

  const actions = [
    createAction('camera', 'camera-outline', composer.openCamera),
    createAction('library', 'image-multiple-outline', composer.openLibrary),
    createAction('voice', 'microphone-outline', composer.openRecorder),
    createAction('verse', 'book-open-page-variant-outline', () =>
      sheet.open('verse'),
    ),
    createAction('template', 'text-box-outline', () => sheet.open('template')),
  ];
  if (!entry.promptText) {
    actions.push({
      label: translate('journal.todaysPrompt'),
      icon: 'lightbulb-outline',
      onPress: () => changeFields(buildPromptFields(getDailyPrompt(today))),
    });
  }

  return {
    actions,
    sheet,
    openMenu: () => openAfterSaving(() => sheet.open('menu')),
    insertPassage(passage) {
      sheet.close();
      body.insertAtCursor(createPassageBlocks(passage));
    },
    insertTemplate(template) {
      body.insertAtCursor(createTemplateBlocks(template), {
        templateId: template.id,
      });
    },
  };
}
