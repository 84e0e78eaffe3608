import {Keyboard} from 'react-native';

import {usePopup} from '../../../components/popups/usePopup';
import {EmptyState} from '../../../components/states/EmptyState';
import {translate} from '../../../logic/localization/translate';
import {BibleSettingSheet} from '../BibleSettingSheet';

export function NoMatchState() {
  const sheet = usePopup();

  function openSheet() {
    Keyboard.dismiss();
    sheet.open();
  }

  return (
    <>
      <EmptyState
        icon="magnify"
        title={translate('scripture.search.noMatchTitle')}
        message={translate('scripture.search.noMatchMessage')}
        actionLabel={translate('scripture.search.changeTranslation')}
        actionVariant="tonal"
        onAction={openSheet}
      />
      <BibleSettingSheet
        field="bibleTranslation"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
