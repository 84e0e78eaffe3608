import {useNavigation} from '@react-navigation/native';

import {ListRow} from '../../components/lists/ListRow';
import {IconTile} from '../../components/media/IconTile';
import {translate} from '../../logic/localization/translate';

/** Renders the row that starts a Snapshot, or resumes one at `resumePosition`. */
export function SnapshotInvitation({isRetake, resumePosition}) {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<IconTile icon="diamond-stone" color="journaling" />}
      title={translate(
        isRetake ? 'snapshot.entry.finishRetake' : 'snapshot.entry.findTheme',
      )}
      subtitle={
        resumePosition
          ? translate('snapshot.resume', resumePosition)
          : translate('snapshot.entry.invitation')
      }
      onPress={() => navigation.navigate('Snapshot')}
      testID="today.snapshotInvitation"
    />
  );
}
