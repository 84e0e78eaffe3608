import {readdir} from 'node:fs/promises';

/**
 * Merges the records of every `<feature>.sample.mjs` in this directory. Each
 * exports `createSampleRecords({userId, now, today, timeZone})`, which returns
 * `{<collection>: [{id, ...fields}]}`.
 */
export async function loadSampleRecords(context) {
  const fileNames = await readdir(import.meta.dirname);
  const records = {};
  for (const fileName of fileNames.filter((name) =>
    name.endsWith('.sample.mjs'),
  )) {
    const {createSampleRecords} = await import(`./${fileName}`);
    for (const [collection, items] of Object.entries(
      createSampleRecords(context),
    )) {
      records[collection] = [...(records[collection] ?? []), ...items];
    }
  }
  return records;
}
