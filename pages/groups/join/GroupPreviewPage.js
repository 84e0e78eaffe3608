import {Page} from '../../../components/layout/Page';
import {Skeleton} from '../../../components/states/Skeleton';
import {useGroupPreview} from '../../../data/groups';
import {translate} from '../../../logic/localization/translate';
import {ProfileGate} from '../../profiles/ProfileGate';
import {GroupPreview} from './GroupPreview';
import {PreviewErrorState} from './PreviewErrorState';

export function GroupPreviewPage({route}) {
  const {inviteCode} = route.params;
  const {data: preview, error, refetch} = useGroupPreview(inviteCode);

  if (preview && !error) {
    return (
      <ProfileGate>
        <GroupPreview
          key={inviteCode}
          preview={preview}
          inviteCode={inviteCode}
        />
      </ProfileGate>
    );
  }
  return (
    <Page title={translate('groups.join.title')}>
      {error ? (
        <PreviewErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton height={320} />
      )}
    </Page>
  );
}
