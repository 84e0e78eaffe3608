import {BOOKS} from '../scripture/books';

export function listTestamentBookIds(testament) {
  return BOOKS.filter((book) => book.testament === testament).map(({id}) => id);
}

const OLD_TESTAMENT = listTestamentBookIds('old');
const NEW_TESTAMENT = listTestamentBookIds('new');
const WHOLE_BIBLE = [...OLD_TESTAMENT, ...NEW_TESTAMENT];

/** `tracks` are the lists of books that are read side by side; `durationDays` is the default. */
export const PLAN_KINDS = {
  wholeBible: {tracks: [WHOLE_BIBLE], durationDays: 365},
  newTestament: {tracks: [NEW_TESTAMENT], durationDays: 90},
  gospels: {tracks: [['Matt', 'Mark', 'Luke', 'John']], durationDays: 30},
  psalmsAndProverbs: {tracks: [['Ps'], ['Prov']], durationDays: 60},
  oldAndNew: {tracks: [OLD_TESTAMENT, NEW_TESTAMENT], durationDays: 365},
  custom: {tracks: [WHOLE_BIBLE], durationDays: 30},
};

/** Returns `bookIds` grouped by track, in canonical order. */
export function listTracks({kind, bookIds}) {
  return PLAN_KINDS[kind].tracks.map((track) =>
    track.filter((bookId) => bookIds.includes(bookId)),
  );
}
