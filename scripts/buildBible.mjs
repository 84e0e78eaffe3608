/** Writes assets/bible/ from the Bible data packages. docs/scripture.md has the formats. */
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';

import {encodeSentences} from './bible/encodeSentences.mjs';
import {readKjvBook} from './bible/readKjv.mjs';
import {readWebBook} from './bible/readWeb.mjs';

const BOOKS_FILE = new URL('../logic/scripture/books.json', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../assets/bible/', import.meta.url);

function writeOutput(fileName, content) {
  writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), content);
}

function createIndexEntry(chapters) {
  return {
    verseCounts: chapters.map((verses) => verses.length),
    textLengths: chapters.map((verses) =>
      verses.reduce((length, {text}) => length + text.length, 0),
    ),
  };
}

const index = {web: {}, kjv: {}};
const sentenceIndex = {};
const moduleEntries = [];

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const book of JSON.parse(readFileSync(BOOKS_FILE, 'utf8'))) {
  const kjv = readKjvBook(book);
  const web = readWebBook(book, kjv);
  sentenceIndex[book.id] = encodeSentences({web, kjv});
  for (const [translation, chapters] of Object.entries({web, kjv})) {
    const assetName = `${translation}_${book.id}`;
    writeOutput(`${assetName}.bible`, JSON.stringify(chapters));
    index[translation][book.id] = createIndexEntry(chapters);
    moduleEntries.push(
      `  ${assetName}: () => require('./${assetName}.bible'),\n`,
    );
  }
}
writeOutput('sentenceIndex.json', JSON.stringify(sentenceIndex));
writeOutput('chapterIndex.json', JSON.stringify(index));
writeOutput(
  'bookModules.js',
  `export const BOOK_MODULES = {\n${moduleEntries.join('')}};\n`,
);
