import {Notice} from '../../../components/states/Notice';
import {translate} from '../../../logic/localization/translate';
import {EditorToolbar} from './EditorToolbar';

/** Renders what stays above the keyboard: a failed save, and the toolbar. */
export function EditorFooter({editor, onInsert}) {
  return (
    <>
      {editor.status === 'failed' && (
        <Notice
          tone="error"
          message={translate('journal.editor.saveFailed')}
          actionLabel={translate('common.tryAgain')}
          onAction={editor.flushChanges}
        />
      )}
      <EditorToolbar
        formats={editor.body.formats}
        onToggleFormat={editor.body.toggleFormat}
        onInsert={onInsert}
      />
    </>
  );
}
