import {MAX_LENGTHS} from '@streamside/functions/domain/content';
import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {ScrollView, StyleSheet} from 'react-native';

import {FieldBox} from '../../../../components/inputs/FieldBox';
import {FieldShell} from '../../../../components/inputs/FieldShell';
import {translateFieldError} from '../../../../logic/forms/translateFieldError';
import {createEditorHtml} from '../../../../logic/journal/editorHtml';
import {sanitizeHtml} from '../../../../logic/journal/richText';
import {BodyInput} from '../../../../pages/journal/editor/BodyInput';
import {EditorToolbar} from '../../../../pages/journal/editor/EditorToolbar';
import './articleInput.css';
import {SPACING} from '../../../../styles/metrics';

/** Binds the journal's uncontrolled rich-text input to the form. */
export function RichTextField({control, name, label, testID}) {
  const {field, fieldState} = useController({control, name});
  const inputRef = useRef(null);
  const inputHtmlRef = useRef(field.value);
  const [formats, setFormats] = useState({});
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(
    field.ref,
    () => ({focus: () => inputRef.current.focus()}),
    [],
  );

  // The form's value changes without the input when it loads the server's version.
  useEffect(() => {
    if (field.value !== inputHtmlRef.current) {
      inputHtmlRef.current = field.value;
      inputRef.current.setValue(createEditorHtml(field.value));
    }
  }, [field.value]);

  function handleChangeHtml(editorHtml) {
    const html = sanitizeHtml(editorHtml);
    if (html !== sanitizeHtml(inputHtmlRef.current)) {
      inputHtmlRef.current = html;
      field.onChange(html);
    }
  }

  function toggleFormat(command) {
    inputRef.current.focus();
    inputRef.current[command]();
  }

  return (
    <FieldShell
      label={label}
      error={translateFieldError(fieldState, {maxLength: MAX_LENGTHS[name]})}
      testID={testID}>
      <EditorToolbar
        formats={isFocused ? formats : {}}
        onToggleFormat={toggleFormat}
      />
      <FieldBox isFocused={isFocused} isInvalid={Boolean(fieldState.error)}>
        <ScrollView
          dataSet={{articleInput: true}}
          style={styles.body}
          contentContainerStyle={styles.content}>
          <BodyInput
            ref={inputRef}
            label={label}
            placeholder=""
            initialHtml={field.value}
            onChangeHtml={handleChangeHtml}
            onChangeState={({nativeEvent}) => setFormats(nativeEvent)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        </ScrollView>
      </FieldBox>
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, height: 400},
  content: {flexGrow: 1, padding: SPACING.lg},
});
