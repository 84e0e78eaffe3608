import {Page} from '../../../components/layout/Page';
import {Skeleton} from '../../../components/states/Skeleton';
import {UnavailableState} from '../../../components/states/UnavailableState';
import {translate} from '../../../logic/localization/translate';
import {RADIUS} from '../../../styles/metrics';
import {LiveQueryGate} from '../../sync/LiveQueryGate';

/** Renders the page while `query` has produced no profile. */
export function MissingProfile({query}) {
  return (
    <Page testID="missingProfile.page">
      <LiveQueryGate
        query={query}
        offlineMessage={translate('profiles.offline')}
        skeleton={<Skeleton height={280} radius={RADIUS.card} />}>
        <UnavailableState
          icon="account-question-outline"
          title={translate('profiles.unavailableTitle')}
          message={translate('profiles.unavailableMessage')}
        />
      </LiveQueryGate>
    </Page>
  );
}
