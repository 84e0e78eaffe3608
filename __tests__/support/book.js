import {createEntryRecord} from '../../dev/seed/journalRecords.mjs';
import {buildBook} from '../../logic/journalExport/book';
import {createFormatters} from '../../logic/localization/formatters';

export const UNICODE_TEXT = '🙏🏽 祷告 صلاة <&>';
export const ACTIVE_HTML =
  '<p onclick="alert(1)">Kept</p><script>alert(2)</script><img src="https://example.invalid/a.png" onerror="alert(3)">';
const PHOTO = {
  kind: 'image',
  storagePath: 'ana/photo.jpg',
  createdAt: 1,
};

/** Returns the book of entries with the fields in `definitions`. Only `PHOTO` is available. */
export function buildTestBook(...definitions) {
  return buildBook({
    entries: definitions.map(createEntryRecord),
    photosByPath: new Map([
      [PHOTO.storagePath, {base64: '/9j/2Q==', width: 800, height: 1200}],
    ]),
    author: 'Ana',
    formatDate: createFormatters({languageTag: 'en-US'}).formatDate,
  });
}
