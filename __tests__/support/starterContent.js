import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {parseOsis} from '../../logic/scripture/osis';
import {listVerses} from '../../logic/scripture/passages';
import {parseReferences} from '../../logic/scripture/references';
import {readBookFile} from './bibleText';

/** Returns `{id, ...fields}` for each file of `content/<collection>/`, in ID order. */
export function readCollection(collection) {
  const directory = path.join('content', collection);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => ({
      id: path.basename(fileName, '.json'),
      ...JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    }));
}

/** Returns the WEB verses of a single-book `reference`, or `[]` if it does not exist. */
export function readVerses(reference) {
  return parseReferences(reference)
    .flatMap(parseOsis)
    .flatMap((range) => {
      const {bookId} = range.start;
      const chapters = readBookFile({translation: 'web', bookId});
      return listVerses([range], {[bookId]: chapters});
    });
}

export function readPassageText(reference) {
  return readVerses(reference)
    .map(({text}) => text)
    .join(' ');
}

export function stripTags(html) {
  return html.replace(/<\/?(?:em|strong)>/g, '').replace(/<[^>]+>/g, '\n');
}

export function countWords(text) {
  return text.trim().split(/\s+/).length;
}
