import {StyleSheet} from 'react-native';

import {Button} from '../buttons/Button';
import {extendTestID} from '../extendTestID';
import {Page} from '../layout/Page';
import {DiscardGuard} from '../popups/DiscardGuard';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';

/** Lays out the fields of `form`, from `useEditorForm`, with its save button and discard guard. */
export function EditorPage({
  form,
  saveLabel = translate('common.save'),
  testID,
  children,
  ...pageProps
}) {
  return (
    <Page
      leading="close"
      contentStyle={styles.content}
      footer={
        <Button
          label={saveLabel}
          isLoading={form.isSaving}
          onPress={form.submitForm}
          testID={extendTestID(testID, 'saveButton')}
        />
      }
      testID={extendTestID(testID, 'page')}
      {...pageProps}>
      {children}
      <DiscardGuard ref={form.guardRef} hasUnsavedChanges={form.isDirty} />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.lg},
});
