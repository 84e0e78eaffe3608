import {useReaderState} from '../../../data/readerState';
import {ReaderView} from './ReaderView';

/** Renders the reader at `osis`, or else where the member left off. `footer` replaces the chapter buttons. */
export function Reader({osis, footer}) {
  const {data: savedState, isPending} = useReaderState();

  return isPending ? null : (
    <ReaderView
      key={osis}
      osis={osis}
      savedState={savedState}
      footer={footer}
    />
  );
}
