import {useResumePosition} from '../../data/snapshotDraft';
import {useSnapshotResults} from '../../data/snapshotResults';
import {useFirstPullStatus} from '../../data/sync/syncHooks';
import {useIsOnline} from '../../services/useIsOnline';
import {SnapshotInvitation} from './SnapshotInvitation';
import {ThemeCover} from './ThemeCover';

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

  return (
    <>
      {latestResult && <ThemeCover result={latestResult} />}
      {hasInvitation && (
        <SnapshotInvitation
          isRetake={Boolean(latestResult)}
          resumePosition={resumePosition}
        />
      )}
    </>
  );
}
