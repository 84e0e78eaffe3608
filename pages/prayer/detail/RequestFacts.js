import {StyleSheet} from 'react-native';

import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {Avatar} from '../../../components/media/Avatar';
import {IconTile} from '../../../components/media/IconTile';
import {useFormatInstant} from '../../../data/useFormatInstant';
import {translate} from '../../../logic/localization/translate';
import {OwnAvatar} from '../../media/OwnAvatar';
import {AddedByRow} from '../shared/AddedByRow';
import {useIsOwnRequest} from '../useIsOwnRequest';
import {useLastPrayed} from '../useLastPrayed';

/** Renders who added `request`, who asked for it, and when the member last prayed. */
export function RequestFacts({request}) {
  const isOwn = useIsOwnRequest(request);
  const formatInstant = useFormatInstant();
  const {caption, hasPrayed} = useLastPrayed(request);
  const name = request.requestedForName;

  return (
    <ListCard>
      {isOwn ? (
        <ListRow
          leading={<OwnAvatar size={36} />}
          title={translate('prayer.detail.addedByMe')}
          titleVariant="bodyMedium"
          subtitle={formatInstant(request.createdAt)}
        />
      ) : (
        <AddedByRow request={request} />
      )}
      {Boolean(name) && (
        <ListRow
          leading={<Avatar name={name} seed={name} size={36} />}
          title={translate('prayer.detail.requestedBy', {name})}
          titleVariant="bodyMedium"
        />
      )}
      {hasPrayed && (
        <ListRow
          leading={
            <IconTile
              discipline="prayer"
              size={32}
              isRound
              style={styles.icon}
            />
          }
          title={caption}
          titleVariant="bodyMedium"
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // Equals the ring of an Avatar.
  icon: {margin: 2},
});
