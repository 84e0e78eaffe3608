import {StyleSheet} from 'react-native';

import {ListCard} from '../../components/lists/ListCard';
import {useResumePosition} from '../../data/snapshotDraft';
import {useSnapshotResults} from '../../data/snapshotResults';
import {useFirstPullStatus} from '../../data/sync/syncHooks';
import {useIsOnline} from '../../services/useIsOnline';
import {SPACING} from '../../styles/metrics';
import {SnapshotInvitation} from './SnapshotInvitation';
import {ThemeRow} from './ThemeRow';

/** Renders Today's Theme, and an invitation while a Snapshot is not taken or unfinished. */
export function ThemeSection() {
  const {data: results} = useSnapshotResults();
  const resumePosition = useResumePosition();
  const pullStatus = useFirstPullStatus('snapshotResults');
  const isOnline = useIsOnline();
  if (!results) {
    return null;
  }

  const [latestResult] = results;
  const isPulling = isOnline && pullStatus === 'loading';
  const hasInvitation =
    Boolean(resumePosition) || (!latestResult && !isPulling);
  if (!latestResult && !hasInvitation) {
    return null;
  }

  return (
    <ListCard style={styles.card}>
      {latestResult && <ThemeRow result={latestResult} />}
      {hasInvitation && (
        <SnapshotInvitation
          isRetake={Boolean(latestResult)}
          resumePosition={resumePosition}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.xs},
});
