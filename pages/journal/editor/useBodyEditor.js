import {useEffect, useRef, useState} from 'react';
import {KeyboardController} from 'react-native-keyboard-controller';

import {usePopup} from '../../../components/popups/usePopup';
import {
  createEditorHtml,
  hasUnsupportedFormat,
} from '../../../logic/journal/editorHtml';
import {MAX_BODY_LENGTH} from '../../../logic/journal/entries';
import {insertBlocks} from '../../../logic/journal/insertion';
import {getPlainText, sanitizeHtml} from '../../../logic/journal/richText';

/** Connects the uncontrolled rich-text input to `autosave` and to the toolbar. */
export function useBodyEditor(autosave) {
  const inputRef = useRef(null);
  const cursorOffsetRef = useRef(undefined);
  const [formats, setFormats] = useState({});
  const [hasCursor, setHasCursor] = useState(false);
  const [replacement, setReplacement] = useState(null);
  const limitPopup = usePopup();

  // The input must finish reporting a change before it accepts another.
  useEffect(() => {
    if (replacement) {
      const {html, cursorOffset = cursorOffsetRef.current} = replacement;
      const offset = Math.min(
        cursorOffset ?? Infinity,
        getPlainText(html).length,
      );
      inputRef.current.setValue(createEditorHtml(html));
      inputRef.current.setSelection(offset, offset);
    }
  }, [replacement]);

  function getSavedHtml() {
    return autosave.getState().entry.bodyHtml;
  }

  function showLengthLimit() {
    KeyboardController.dismiss();
    limitPopup.open();
  }

  function handleChangeHtml(editorHtml) {
    const html = sanitizeHtml(editorHtml);
    if (html.length > MAX_BODY_LENGTH) {
      setReplacement({html: getSavedHtml()});
      showLengthLimit();
      return;
    }
    if (hasUnsupportedFormat(editorHtml)) {
      setReplacement({html});
    }
    if (html !== getSavedHtml()) {
      autosave.changeFields({bodyHtml: html});
    }
  }

  function focusInput() {
    inputRef.current.focus();
  }

  return {
    formats: hasCursor ? formats : {},
    limitPopup,
    focusInput,

    /** `command` names a toggle method of the input. */
    toggleFormat(command) {
      focusInput();
      inputRef.current[command]();
    },

    /** Inserts `blocks` at the cursor, and saves `otherChanges` with them. */
    insertAtCursor(blocks, otherChanges) {
      const result = insertBlocks({
        html: getSavedHtml(),
        blocks,
        cursorOffset: cursorOffsetRef.current,
      });
      if (result.html.length > MAX_BODY_LENGTH) {
        showLengthLimit();
        return;
      }
      autosave.changeFields({...otherChanges, bodyHtml: result.html});
      focusInput();
      setReplacement(result);
    },

    inputProps: {
      ref: inputRef,
      onChangeHtml: handleChangeHtml,
      onChangeState: ({nativeEvent}) => setFormats(nativeEvent),
      onChangeSelection({nativeEvent}) {
        cursorOffsetRef.current = nativeEvent.end;
      },
      onFocus: () => setHasCursor(true),
      onBlur: autosave.flushChanges,
    },
  };
}
