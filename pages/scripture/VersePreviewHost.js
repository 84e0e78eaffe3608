import {useContext} from 'react';

import {VersePreviewPopupContext} from '../../components/text/VersePreviewContext';
import {VersePreviewSheet} from './VersePreviewSheet';

/** Renders the preview that a `LinkedText` opened. It requires a navigation container. */
export function VersePreviewHost() {
  const {isOpen, value, close} = useContext(VersePreviewPopupContext);
  return isOpen ? <VersePreviewSheet {...value} onClose={close} /> : null;
}
