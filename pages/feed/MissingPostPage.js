import {Page} from '../../components/layout/Page';
import {UnavailableState} from '../../components/states/UnavailableState';
import {translate} from '../../logic/localization/translate';
import {LiveQueryGate} from '../sync/LiveQueryGate';

/** Renders the loading, offline, error or deleted state of `query`, from `usePost`. */
export function MissingPostPage({query}) {
  return (
    <Page testID="missingPost.page">
      <LiveQueryGate query={query}>
        <UnavailableState title={translate('feed.missingTitle')} />
      </LiveQueryGate>
    </Page>
  );
}
