import {Linking} from 'react-native';

import {useSnackbar} from '../../components/popups/useSnackbar';
import {useBibleTranslation} from '../../data/bible';
import {useUserField} from '../../data/users';
import {translate} from '../../logic/localization/translate';
import {buildBibleAppUrl} from '../../logic/scripture/bibleApps';

/** Returns `openInBibleApp(osis)`, which reports a failure in a snackbar. */
export function useOpenInBibleApp() {
  const bibleApp = useUserField('bibleApp');
  const translation = useBibleTranslation();
  const {showSnackbar} = useSnackbar();

  return async function openInBibleApp(osis) {
    try {
      await Linking.openURL(buildBibleAppUrl({bibleApp, osis, translation}));
    } catch {
      showSnackbar({
        message: translate('scripture.openFailed', {
          app: translate(`scripture.bibleApp.${bibleApp}.name`),
        }),
      });
    }
  };
}
