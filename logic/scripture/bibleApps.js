import {getBook, getBookIndex} from './books';
import {formatReference, parseOsis} from './osis';

const YOUVERSION_EDITIONS = {
  web: {id: 206, code: 'WEBUS'},
  kjv: {id: 1, code: 'KJV'},
};

/** A YouVersion URL addresses one chapter, so a longer range opens at its start. */
function buildYouVersionUrl(osis, translation) {
  const [{start, end}] = parseOsis(osis);
  const {id, code} = YOUVERSION_EDITIONS[translation];
  const isVerseRange =
    start.bookId === end.bookId &&
    start.chapter === end.chapter &&
    start.verse < end.verse;
  const verses = isVerseRange ? `${start.verse}-${end.verse}` : start.verse;
  const path = [getBook(start.bookId).usfm, start.chapter, verses, code]
    .filter(Boolean)
    .join('.');
  return `https://www.bible.com/bible/${id}/${path}`;
}

function buildOliveTreeUrl(osis) {
  const {bookId, chapter, verse = 1} = parseOsis(osis)[0].start;
  return `olivetree://bible/${getBookIndex(bookId) + 1}.${chapter}.${verse}`;
}

function buildBibleGatewayUrl(osis, translation) {
  const search = encodeURIComponent(formatReference(osis).replaceAll('–', '-'));
  return `https://www.biblegateway.com/passage/?search=${search}&version=${translation.toUpperCase()}`;
}

const URL_BUILDERS = {
  youVersion: buildYouVersionUrl,
  oliveTree: buildOliveTreeUrl,
  bibleGateway: buildBibleGatewayUrl,
};

export const BIBLE_APPS = Object.keys(URL_BUILDERS);

export function buildBibleAppUrl({bibleApp, osis, translation}) {
  return URL_BUILDERS[bibleApp](osis, translation);
}
