import {useNavigation} from '@react-navigation/native';

import {ListRow} from '../../components/lists/ListRow';
import {IconTile} from '../../components/media/IconTile';
import {useSnapshotTheme} from '../../data/themes';
import {translate} from '../../logic/localization/translate';

/** Renders the Theme of `result` as a row that opens the result. */
export function ThemeRow({result}) {
  const navigation = useNavigation();
  const {data: theme, isPending} = useSnapshotTheme(result.themeId);
  if (isPending) {
    return null;
  }

  return (
    <ListRow
      leading={<IconTile icon="diamond-stone" color={result.themeId} />}
      title={theme?.name ?? translate(`disciplines.${result.themeId}.name`)}
      subtitle={
        theme
          ? translate('snapshot.entry.theme', {verseRef: theme.verseRef})
          : translate('snapshot.entry.seeResult')
      }
      onPress={() =>
        navigation.navigate('SnapshotResult', {resultId: result.id})
      }
      testID="today.themeRow"
    />
  );
}
