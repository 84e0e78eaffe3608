import {MODERATOR_ROLES} from '@streamside/functions/domain/groups';

import {useUpdateGroup} from '../../../data/groups';
import {translate} from '../../../logic/localization/translate';
import {GroupGate} from '../GroupGate';
import {GroupForm} from './GroupForm';

export function GroupEditorPage({navigation, route}) {
  const {groupId} = route.params;
  const mutation = useUpdateGroup();

  return (
    <GroupGate groupId={groupId} roles={MODERATOR_ROLES}>
      {({name, type, description}) => (
        <GroupForm
          title={translate('groups.editor.editTitle')}
          saveLabel={translate('common.save')}
          defaultValues={{name, type, description}}
          mutation={mutation}
          getInput={({changes}) => ({...changes, groupId})}
          onSaved={() => navigation.goBack()}
        />
      )}
    </GroupGate>
  );
}
