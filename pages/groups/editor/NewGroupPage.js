import {useState} from 'react';

import {usePopup} from '../../../components/popups/usePopup';
import {useCreateGroup, useMyGroup} from '../../../data/groups';
import {createRecordId} from '../../../data/sync/recordId';
import {translate} from '../../../logic/localization/translate';
import {ProfileGate} from '../../profiles/ProfileGate';
import {GroupLimitPrompt} from '../GroupLimitPrompt';
import {useOpenGroupHome} from '../useOpenGroupHome';
import {GroupForm} from './GroupForm';

const DEFAULT_VALUES = {name: '', type: 'study', description: ''};

export function NewGroupPage({route}) {
  const parentId = route.params?.parentId;
  const {data: parent} = useMyGroup(parentId);
  const [requestId] = useState(() => createRecordId());
  const mutation = useCreateGroup();
  const limitPopup = usePopup();
  const openGroupHome = useOpenGroupHome();

  function handleError(error) {
    if (error.details?.reason === 'group-limit') {
      limitPopup.open();
    }
  }

  return (
    <ProfileGate>
      <GroupForm
        title={translate(
          parentId
            ? 'groups.editor.newSubgroupTitle'
            : 'groups.editor.newTitle',
        )}
        subtitle={parent?.name}
        saveLabel={translate(
          parentId ? 'groups.subgroups.create' : 'groups.list.create',
        )}
        defaultValues={DEFAULT_VALUES}
        mutation={mutation}
        getInput={({values}) => ({...values, parentId, requestId})}
        onSaved={({groupId}) => openGroupHome(groupId)}
        onError={handleError}
      />
      <GroupLimitPrompt popup={limitPopup} />
    </ProfileGate>
  );
}
