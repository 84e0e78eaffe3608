import {ActionSheet} from '../../../components/popups/ActionSheet';
import {TEMPLATES} from '../../../logic/journal/templates';
import {translate} from '../../../logic/localization/translate';
import {VerseSheet} from './VerseSheet';

export function InsertSheets({insertion}) {
  const {sheet} = insertion;

  switch (sheet.value) {
    case 'menu':
      return (
        <ActionSheet
          title={translate('journal.insert.title')}
          actions={insertion.actions}
          onClose={sheet.close}
          testID="journalEditor.insertMenu"
        />
      );
    case 'verse':
      return (
        <VerseSheet onInsert={insertion.insertPassage} onClose={sheet.close} />
      );
    case 'template':
      return (
        <ActionSheet
          title={translate('journal.templates.title')}
          actions={TEMPLATES.map((template) => ({
            label: translate(`journal.templates.${template.id}.name`),
            subtitle: translate(`journal.templates.${template.id}.summary`),
            icon: template.icon,
            onPress: () => insertion.insertTemplate(template),
          }))}
          onClose={sheet.close}
          testID="journalEditor.templateSheet"
        />
      );
    default:
      return null;
  }
}
