import {FRIENDSHIP_KINDS} from '@streamside/functions/domain/friends';
import {useState} from 'react';

import {ListCard} from '../../components/lists/ListCard';
import {RadioRow} from '../../components/lists/RadioRow';
import {ConfirmationSheet} from '../../components/popups/ConfirmationSheet';
import {useRequestFriendship} from '../../data/friends';
import {useDisplayName} from '../../data/profiles';
import {getRefusalMessage} from '../../logic/localization/refusalMessage';
import {translate} from '../../logic/localization/translate';
import {KIND_ICONS} from './kindIcons';

export function ConnectSheet({userId, onClose}) {
  const name = useDisplayName(userId);
  const [selectedKind, setSelectedKind] = useState('friend');
  const {
    mutate: requestFriendship,
    error,
    isPending,
  } = useRequestFriendship({onSuccess: onClose});

  return (
    <ConfirmationSheet
      title={translate('friends.connect.title', {name})}
      message={translate('friends.connect.privacy')}
      confirmLabel={translate('friends.connect.send')}
      isLoading={isPending}
      error={error && getRefusalMessage(error, 'friends')}
      onConfirm={() => requestFriendship({otherId: userId, kind: selectedKind})}
      onClose={onClose}
      testID="connect">
      <ListCard role="radiogroup">
        {FRIENDSHIP_KINDS.map((kind) => (
          <RadioRow
            key={kind}
            icon={KIND_ICONS[kind]}
            title={translate(`friends.connect.${kind}.title`)}
            subtitle={translate(`friends.connect.${kind}.subtitle`)}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
            testID={`connect.${kind}`}
          />
        ))}
      </ListCard>
    </ConfirmationSheet>
  );
}
