import {useNavigation} from '@react-navigation/native';

import {ListRow} from '../../components/lists/ListRow';
import {useResumePosition} from '../../data/snapshotDraft';
import {useSnapshotResults} from '../../data/snapshotResults';
import {translate} from '../../logic/localization/translate';
import {useResultDates} from './useResultDates';

/** Renders the More row that opens the Snapshot history. */
export function SnapshotRow() {
  const navigation = useNavigation();
  const {data: results} = useSnapshotResults();
  const resumePosition = useResumePosition();
  const {formatRelativeDate} = useResultDates();
  const latestResult = results?.[0];
  const latestDate = latestResult && formatRelativeDate(latestResult.takenAt);

  return (
    <ListRow
      icon="diamond-stone"
      title={translate('snapshot.title')}
      value={
        resumePosition
          ? translate('snapshot.position', resumePosition)
          : latestDate
      }
      onPress={() => navigation.navigate('SnapshotHistory')}
      testID="more.snapshotRow"
    />
  );
}
