import {Page} from '../../../components/layout/Page';
import {useSnapshotDraft} from '../../../data/snapshotDraft';
import {translate} from '../../../logic/localization/translate';
import {Questionnaire} from './Questionnaire';

export function SnapshotPage() {
  const {data: draft, isPending} = useSnapshotDraft();

  return isPending ? (
    <Page title={translate('snapshot.title')} leading="close" />
  ) : (
    <Questionnaire draft={draft} />
  );
}
