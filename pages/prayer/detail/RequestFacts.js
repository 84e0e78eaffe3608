import {StyleSheet} from 'react-native';

import {ListCard} from '../../../components/lists/ListCard';
import {ListRow} from '../../../components/lists/ListRow';
import {Avatar} from '../../../components/media/Avatar';
import {IconTile} from '../../../components/media/IconTile';
import {useUserField} from '../../../data/users';
import {translate} from '../../../logic/localization/translate';
import {useFormatInstant} from '../useFormatInstant';
import {useLastPrayed} from '../useLastPrayed';

/** Renders who added `request`, who asked for it, and when the member last prayed. */
export function RequestFacts({request}) {
  const displayName = useUserField('displayName');
  const formatInstant = useFormatInstant();
  const {caption, hasPrayed} = useLastPrayed(request);
  const name = request.requestedForName;

  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={displayName} size={36} />}
        title={translate('prayer.detail.addedByMe')}
        titleVariant="bodyMedium"
        subtitle={formatInstant(request.createdAt)}
      />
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
