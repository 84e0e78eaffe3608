import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {ListCard} from '../../components/lists/ListCard';
import {ListRow} from '../../components/lists/ListRow';
import {IconTile} from '../../components/media/IconTile';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';

/** Renders the row that starts a Snapshot, or resumes one at `resumePosition`. */
export function SnapshotInvitation({isRetake, resumePosition}) {
  const navigation = useNavigation();

  return (
    <ListCard style={styles.card}>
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
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.xs},
});
