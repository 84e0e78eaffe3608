import {listAttachments} from '@streamside/functions/domain/media';
import {StyleSheet} from 'react-native';

import {Card} from '../../../components/layout/Card';
import {Page} from '../../../components/layout/Page';
import {DiscardGuard} from '../../../components/popups/DiscardGuard';
import {buildPromptFields} from '../../../logic/journal/entries';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {JournalGuidanceButton} from '../../assistant/JournalGuidanceButton';
import {AttachmentComposer} from '../../media/AttachmentComposer';
import {AttachmentList} from '../../media/AttachmentList';
import {UploadMarker} from '../../media/UploadMarker';
import {BodyInput} from './BodyInput';
import {EditorFooter} from './EditorFooter';
import {EntryActions} from './EntryActions';
import {EntryDateField} from './EntryDateField';
import {EntryNotices} from './EntryNotices';
import {EntryPrompt} from './EntryPrompt';
import {InsertChips} from './InsertChips';
import {InsertSheets} from './InsertSheets';
import {LengthLimitSheet} from './LengthLimitSheet';
import {MissingEntryPage} from './MissingEntryPage';
import {TitleInput} from './TitleInput';
import {useEntryEditor} from './useEntryEditor';
import {useInsertActions} from './useInsertActions';

export function EntryEditor({initialEntry}) {
  const editor = useEntryEditor(initialEntry);
  const {entry, body, composer, changeFields} = editor;
  const insertion = useInsertActions(editor);
  const attachments = listAttachments(entry.attachments);

  if (entry.clearedAt) {
    return <MissingEntryPage />;
  }
  return (
    <Page
      title={translate(
        editor.isNew ? 'journal.editor.newEntry' : 'journal.editor.entry',
      )}
      subtitle={translate(`journal.editor.status.${editor.status}`)}
      actions={editor.isStored && <EntryActions editor={editor} />}
      footer={<EditorFooter editor={editor} onInsert={insertion.openMenu} />}
      testID="journalEditor.page">
      <EntryNotices entry={entry} />
      <Card style={[styles.card, attachments.length === 0 && styles.fill]}>
        <EntryDateField
          date={entry.date}
          onChange={(date) => changeFields({date})}
        />
        <TitleInput
          title={entry.title}
          onChange={(title) => changeFields({title})}
          onSubmit={body.focusInput}
        />
        {Boolean(entry.promptText) && (
          <EntryPrompt
            text={entry.promptText}
            onRemove={() => changeFields(buildPromptFields(null))}
          />
        )}
        <BodyInput
          key={editor.reloadCount}
          initialHtml={entry.bodyHtml}
          {...body.inputProps}
        />
        {attachments.length > 0 && (
          <>
            <AttachmentList
              attachments={attachments}
              onRemove={editor.removeAttachment}
            />
            <UploadMarker attachments={attachments} />
          </>
        )}
      </Card>
      {!entry.bodyHtml && <InsertChips actions={insertion.actions} />}
      <JournalGuidanceButton editor={editor} />
      <InsertSheets insertion={insertion} />
      <LengthLimitSheet popup={body.limitPopup} />
      <AttachmentComposer composer={composer} />
      <DiscardGuard hasUnsavedChanges={editor.status === 'failed'} />
    </Page>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: SPACING.xs},
  fill: {flexGrow: 1},
});
