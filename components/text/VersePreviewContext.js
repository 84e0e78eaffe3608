import {createContext} from 'react';
import {usePopup} from '../popups/usePopup';

/** Holds `openVersePreview({osis, isInSheet})`, whose identity is stable. */
export const OpenVersePreviewContext = createContext(null);
export const VersePreviewPopupContext = createContext(null);

/** Holds the verse preview's state above the portal host, so that sheets can open it. */
export function VersePreviewProvider({children}) {
  const popup = usePopup();

  return (
    <OpenVersePreviewContext value={popup.open}>
      <VersePreviewPopupContext value={popup}>
        {children}
      </VersePreviewPopupContext>
    </OpenVersePreviewContext>
  );
}
