import {useNavigation} from '@react-navigation/native';

import {IconButton} from '../../components/buttons/IconButton';
import {translate} from '../../logic/localization/translate';

/** Opens the export page, with `entryId` selected if given. */
export function ExportButton({entryId, testID}) {
  const navigation = useNavigation();

  return (
    <IconButton
      icon="export-variant"
      label={translate(
        entryId ? 'journalExport.exportEntry' : 'journalExport.title',
      )}
      onPress={() => navigation.navigate('JournalExport', entryId && {entryId})}
      testID={testID}
    />
  );
}
