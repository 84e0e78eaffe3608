import {useNavigation} from '@react-navigation/native';

import {CoverCard} from '../../components/media/CoverCard';
import {useSnapshotTheme} from '../../data/themes';
import {translate} from '../../logic/localization/translate';

/** Renders the Theme of `result` as a cover that opens the result. */
export function ThemeCover({result}) {
  const navigation = useNavigation();
  const {data: theme, isPending} = useSnapshotTheme(result.themeId);
  if (isPending) {
    return null;
  }

  return (
    <CoverCard
      overline={translate('snapshot.yourTheme')}
      title={theme?.name ?? translate(`disciplines.${result.themeId}.name`)}
      caption={
        theme
          ? translate('snapshot.entry.verse', {
              verseText: theme.verseText,
              verseRef: theme.verseRef,
            })
          : translate('snapshot.entry.seeResult')
      }
      onPress={() =>
        navigation.navigate('SnapshotResult', {resultId: result.id})
      }
      testID="today.themeCover"
    />
  );
}
