import {useNavigation} from '@react-navigation/native';

import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {usePopup} from '../../../components/popups/usePopup';
import {SectionHeader} from '../../../components/text/SectionHeader';
import {useOpenHandoff} from '../../../data/groupMembers';
import {translate} from '../../../logic/localization/translate';
import {CloseGroupSheet} from '../CloseGroupSheet';
import {SentOfferNotice} from '../handoff/SentOfferNotice';

export function HostingSection({group}) {
  const navigation = useNavigation();
  const handoff = useOpenHandoff(group.id);
  const closurePopup = usePopup();

  return (
    <>
      <SectionHeader title={translate('groups.settings.hosting')} />
      {handoff && <SentOfferNotice handoff={handoff} />}
      <ListCard>
        {!handoff && !group.parentId && (
          <ListRow
            icon="account-switch-outline"
            title={translate('groups.settings.handOff')}
            subtitle={translate('groups.settings.handOffCaption')}
            onPress={() =>
              navigation.navigate('GroupHandoff', {groupId: group.id})
            }
          />
        )}
        <ListRow
          icon="delete-outline"
          title={translate('groups.closeGroup.confirm')}
          isDestructive
          hasChevron={false}
          onPress={() => closurePopup.open()}
        />
      </ListCard>
      {closurePopup.isOpen && (
        <CloseGroupSheet group={group} onClose={closurePopup.close} />
      )}
    </>
  );
}
