import {useCallback, useEffect, useMemo, useState} from 'react';

import {useBibleTranslation} from '../../../data/bible';
import {useSaveReaderState} from '../../../data/readerState';
import {serializePosition} from '../../../logic/scripture/osis';
import {resolvePassage} from '../../../logic/scripture/passages';
import {getInitialPosition} from '../../../logic/scripture/reader';

const NO_PASSAGE = {ranges: []};

/** Holds the reader's position, whose `verse` is the topmost visible one, and its selection. */
export function useReader({osis, savedState}) {
  const translation = useBibleTranslation();
  const {mutate: saveReaderState} = useSaveReaderState();
  const [position, setPosition] = useState(() =>
    getInitialPosition({osis, savedOsis: savedState?.osis}),
  );
  const [hasChangedChapter, setHasChangedChapter] = useState(false);
  const [selectedVerses, setSelectedVerses] = useState([]);
  const {ranges, missingMessage} = useMemo(
    () => (osis ? resolvePassage(osis, translation) : NO_PASSAGE),
    [osis, translation],
  );

  useEffect(() => {
    saveReaderState({osis: serializePosition(position)});
  }, [position, saveReaderState]);

  const setTopVerse = useCallback((verse) => {
    setPosition((current) =>
      current.verse === verse ? current : {...current, verse},
    );
  }, []);

  const toggleVerse = useCallback((verse) => {
    setSelectedVerses((verses) =>
      verses.includes(verse)
        ? verses.filter((selectedVerse) => selectedVerse !== verse)
        : [...verses, verse],
    );
  }, []);

  function openChapter({bookId, chapter}) {
    setPosition({bookId, chapter});
    setHasChangedChapter(true);
    setSelectedVerses([]);
  }

  return {
    translation,
    position,
    ranges,
    missingMessage: hasChangedChapter ? undefined : missingMessage,
    selectedVerses,
    textSizePercent: savedState?.textSizePercent ?? 100,
    setTextSizePercent: (textSizePercent) => saveReaderState({textSizePercent}),
    setTopVerse,
    toggleVerse,
    clearSelection: () => setSelectedVerses([]),
    openChapter,
  };
}
