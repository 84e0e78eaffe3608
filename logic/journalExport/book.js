/** A book is the content of an export, independent of the file format. */
import {listAttachments} from '@streamside/functions/domain/media';

import {getBlockText, parseHtml} from '../journal/richText';
import {buildTimelineRows, sortNewestFirst} from '../journal/timeline';
import {translate} from '../localization/translate';
import {formatDuration} from '../media/duration';
import {layOutPhotos} from './pageLayout';

function trimEmptyLines(blocks) {
  const hasText = blocks.map((block) => Boolean(getBlockText(block).trim()));
  return blocks.slice(hasText.indexOf(true), hasText.lastIndexOf(true) + 1);
}

function formatNote({kind, durationSec = 0}) {
  return translate(`journalExport.book.notes.${kind}`, {
    duration: formatDuration(durationSec),
  });
}

function buildBookEntry(entry, {photosByPath, formatDate}) {
  const attachments = listAttachments(entry.attachments);
  const getPhoto = ({storagePath}) => photosByPath.get(storagePath);
  return {
    dateLine: translate('journalExport.book.dateLine', {
      weekday: formatDate(entry.date, 'weekday'),
      date: formatDate(entry.date),
    }),
    title: entry.title.trim(),
    prompt: entry.promptText,
    blocks: trimEmptyLines(parseHtml(entry.bodyHtml)),
    photoRows: layOutPhotos(attachments.map(getPhoto).filter(Boolean)),
    notes: attachments
      .filter((attachment) => !getPhoto(attachment))
      .map(formatNote),
  };
}

function describePeriod({startDate, endDate, formatDate}) {
  if (startDate === endDate) {
    return {
      period: formatDate(startDate),
      baseName: translate('journalExport.book.dayFileName', {startDate}),
    };
  }
  return {
    period: translate('journalExport.book.dateRange', {
      startDate: formatDate(startDate),
      endDate: formatDate(endDate),
    }),
    baseName: translate('journalExport.book.rangeFileName', {
      startDate,
      endDate,
    }),
  };
}

/**
 * Returns the book of `entries`, oldest first, with one chapter per month. An
 * attachment that `photosByPath` lacks becomes one of its entry's `notes`.
 * `volumeNumber` is undefined unless the export has several volumes.
 */
export function buildBook({
  entries,
  photosByPath,
  volumeNumber,
  author,
  formatDate,
}) {
  const sortedEntries = sortNewestFirst(entries).reverse();
  const chapters = [];
  for (const {type, date, entry} of buildTimelineRows(sortedEntries)) {
    if (type === 'month') {
      chapters.push({title: formatDate(date, 'monthYear'), entries: []});
    } else {
      chapters
        .at(-1)
        .entries.push(buildBookEntry(entry, {photosByPath, formatDate}));
    }
  }
  const {period, baseName} = describePeriod({
    startDate: sortedEntries[0].date,
    endDate: sortedEntries.at(-1).date,
    formatDate,
  });
  return {
    title: translate('journalExport.book.title'),
    subtitle: volumeNumber
      ? translate('journalExport.volume', {number: volumeNumber})
      : '',
    imprint: translate('journalExport.book.imprint'),
    author,
    period,
    baseName: volumeNumber
      ? translate('journalExport.book.volumeFileName', {
          baseName,
          number: volumeNumber,
        })
      : baseName,
    isSingleEntry: !volumeNumber && entries.length === 1,
    chapters,
  };
}
