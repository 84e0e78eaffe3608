import {
  getContentTitle,
  UNIQUE_FIELDS,
} from '@streamside/functions/domain/content';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Button} from '../../../../components/buttons/Button';
import {SegmentedControl} from '../../../../components/inputs/SegmentedControl';
import {Card} from '../../../../components/layout/Card';
import {Row} from '../../../../components/layout/Row';
import {Notice} from '../../../../components/states/Notice';
import {OfflineBanner} from '../../../../components/states/OfflineBanner';
import {RefusalNotice} from '../../../../components/states/RefusalNotice';
import {translate} from '../../../../logic/localization/translate';
import {SPACING} from '../../../../styles/metrics';
import {EditorPage} from '../../layout/EditorPage';
import {useIsNarrow} from '../../layout/useIsNarrow';
import {findCollidingDocument} from '../contentItems';
import {CONTENT_KINDS} from '../contentKinds';
import {ContentField} from '../fields/ContentField';
import {ContentPreview} from '../preview/ContentPreview';
import {ConflictNotice} from './ConflictNotice';
import {ItemActions} from './ItemActions';
import {useContentForm} from './useContentForm';
import {useSaveActions} from './useSaveActions';

const VIEWS = ['form', 'preview'];

/** Renders the form beside its preview or, in a narrow window, one of the two. */
export function ContentEditor({item, items}) {
  const {collection} = item;
  const editor = useContentForm(item);
  const actions = useSaveActions(editor);
  const {form, fields, isDirty} = editor;
  const hasConflict = editor.hasConflict && !actions.isPending;
  const collidingDocument = findCollidingDocument({items, item, fields});
  const isBlocked = hasConflict || actions.isPending;
  const isNarrow = useIsNarrow();
  const [view, setView] = useState('form');
  const showsForm = !isNarrow || view === 'form';
  const showsPreview = !isNarrow || view === 'preview';

  /** The form shows the errors and refusals of a save. */
  function runInForm(saveAction) {
    setView('form');
    saveAction();
  }

  return (
    <EditorPage
      section={CONTENT_KINDS[collection].listRoute}
      title={
        getContentTitle(fields).trim() || translate(`editor.new.${collection}`)
      }
      subtitle={translate(
        `editor.statuses.${isDirty ? 'unsaved' : item.status}.description`,
      )}
      isScrollable={false}
      actions={
        <>
          <ItemActions
            item={item}
            editor={editor}
            actions={actions}
            isDisabled={isBlocked}
          />
          <Row gap={SPACING.sm}>
            <Button
              label={translate('editor.form.saveDraft')}
              variant="tonal"
              isCompact
              isLoading={actions.isSavingDraft}
              isDisabled={isBlocked || !isDirty}
              onPress={() => runInForm(actions.saveDraft)}
            />
            <Button
              label={translate('editor.form.publish')}
              isCompact
              isLoading={actions.isPublishing}
              isDisabled={
                isBlocked ||
                Boolean(collidingDocument) ||
                (item.status === 'published' && !isDirty)
              }
              onPress={() => runInForm(actions.publishItem)}
            />
          </Row>
        </>
      }>
      {isNarrow && (
        <SegmentedControl
          aria-label={translate('editor.form.views.label')}
          options={VIEWS.map((value) => ({
            value,
            label: translate(`editor.form.views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      )}
      <View style={styles.columns}>
        <View style={[styles.formColumn, !showsForm && styles.hidden]}>
          <OfflineBanner message={translate('editor.offline')} />
          {hasConflict ? (
            <ConflictNotice item={item} editor={editor} />
          ) : (
            <RefusalNotice error={actions.error} feature="editor" />
          )}
          {collidingDocument && (
            <Notice
              icon="alert-outline"
              message={translate(
                `editor.refusals.${UNIQUE_FIELDS[collection]}-taken`,
                {title: getContentTitle(collidingDocument)},
              )}
            />
          )}
          <Card style={styles.formCard}>
            <ScrollView
              contentContainerStyle={[
                styles.fields,
                isNarrow && styles.narrowFields,
              ]}>
              {Object.keys(CONTENT_KINDS[collection].emptyFields).map(
                (name) => (
                  <ContentField
                    key={name}
                    collection={collection}
                    control={form.control}
                    name={name}
                  />
                ),
              )}
            </ScrollView>
          </Card>
        </View>
        {showsPreview && <ContentPreview item={item} fields={fields} />}
      </View>
    </EditorPage>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.xxl,
    justifyContent: 'center',
  },
  formColumn: {flex: 1, gap: SPACING.md},
  formCard: {flex: 1, padding: 0, overflow: 'hidden'},
  fields: {gap: SPACING.lg, padding: SPACING.xxl},
  narrowFields: {padding: SPACING.md},
  hidden: {display: 'none'},
});
