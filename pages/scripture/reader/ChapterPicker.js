import {useState} from 'react';

import {Sheet} from '../../../components/popups/Sheet';
import {translate} from '../../../logic/localization/translate';
import {getBook} from '../../../logic/scripture/books';
import {BookList} from './BookList';
import {ChapterGrid} from './ChapterGrid';

/** Asks for a book, then for one of its chapters. */
export function ChapterPicker({position, onSelect, onClose}) {
  const [bookId, setBookId] = useState(null);

  return (
    <Sheet
      title={
        bookId ? getBook(bookId).name : translate('scripture.picker.title')
      }
      isScrollable={Boolean(bookId)}
      onClose={onClose}
      testID="chapterPicker">
      {bookId ? (
        <ChapterGrid
          bookId={bookId}
          currentChapter={bookId === position.bookId ? position.chapter : null}
          onSelect={(chapter) => onSelect({bookId, chapter})}
          onBack={() => setBookId(null)}
        />
      ) : (
        <BookList currentBookId={position.bookId} onSelect={setBookId} />
      )}
    </Sheet>
  );
}
