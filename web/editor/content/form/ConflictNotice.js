import {Button} from '../../../../components/buttons/Button';
import {usePopup} from '../../../../components/popups/usePopup';
import {Notice} from '../../../../components/states/Notice';
import {translate} from '../../../../logic/localization/translate';
import {Dialog} from '../../layout/Dialog';
import {FieldComparison} from './FieldComparison';

/** Says that the server has a newer revision of `item`, and lets the editor choose a version. */
export function ConflictNotice({item, editor}) {
  const dialog = usePopup();
  const cause = translate(
    item.status === 'new'
      ? 'editor.conflict.deleted'
      : 'editor.conflict.changed',
  );

  return (
    <>
      <Notice
        icon="account-multiple-outline"
        title={cause}
        message={translate('editor.conflict.message')}
        actionLabel={translate('editor.conflict.compare')}
        onAction={dialog.open}
      />
      {dialog.isOpen && (
        <Dialog
          title={translate('editor.conflict.title')}
          message={`${cause} ${translate('editor.conflict.choice')}`}
          width={840}
          onClose={dialog.close}
          actions={
            <>
              <Button
                label={translate('editor.conflict.useTheirs')}
                variant="tonal"
                isCompact
                onPress={editor.loadServerVersion}
              />
              <Button
                label={translate('editor.conflict.keepMine')}
                isCompact
                onPress={editor.keepOwnVersion}
              />
            </>
          }>
          <FieldComparison
            collection={item.collection}
            versions={{theirs: item.fields, mine: editor.fields}}
          />
        </Dialog>
      )}
    </>
  );
}
