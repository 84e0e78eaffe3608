// Writes the license notices that About shows: those of the dependencies in
// package.json, and of every package in the source maps given as arguments.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'logic/about/licenses.json';
const NOTICE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;
const PACKAGE_DIRECTORY_PATTERN =
  /node_modules\/(.*\/node_modules\/)?(@[^/]+\/)?[^/]+/;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function listPackageDirectories(sourceMapPaths) {
  const declared = Object.keys(readJson('package.json').dependencies).map(
    (name) => `node_modules/${name}`,
  );
  const bundled = sourceMapPaths
    .flatMap((sourceMapPath) => readJson(sourceMapPath).sources)
    .map((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0])
    .filter(Boolean);
  return [...new Set([...declared, ...bundled])].sort();
}

function readNoticeParagraphs(directory) {
  return readdirSync(directory, {withFileTypes: true})
    .filter((entry) => entry.isFile() && NOTICE_FILE_PATTERN.test(entry.name))
    .flatMap(({name}) =>
      readFileSync(path.join(directory, name), 'utf8').split(/\n\s*\n/),
    )
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

// Most notices differ only in their copyright line, so each paragraph is stored once.
const paragraphs = [];
const packagesByName = new Map();

function getParagraphIndex(paragraph) {
  if (!paragraphs.includes(paragraph)) {
    paragraphs.push(paragraph);
  }
  return paragraphs.indexOf(paragraph);
}

for (const directory of listPackageDirectories(process.argv.slice(2))) {
  const {name, license} = readJson(path.join(directory, 'package.json'));
  if (!name.startsWith('@streamside/') && !packagesByName.has(name)) {
    const paragraphIndexes =
      readNoticeParagraphs(directory).map(getParagraphIndex);
    packagesByName.set(name, {name, license, paragraphIndexes});
  }
}

const packages = [...packagesByName.keys()]
  .sort()
  .map((name) => packagesByName.get(name));
writeFileSync(OUTPUT_PATH, JSON.stringify({packages, paragraphs}));
console.log(`${OUTPUT_PATH}: ${packages.length} packages`);
