import {translate} from '../../logic/localization/translate';
import {FirstPullGate} from '../sync/FirstPullGate';

/** Renders `children` once the library is on this device. */
export function LibraryGate({children}) {
  return (
    <FirstPullGate
      collection="libraryItems"
      offlineMessage={translate('library.offline')}
      errorMessage={translate('library.error')}>
      {children}
    </FirstPullGate>
  );
}
