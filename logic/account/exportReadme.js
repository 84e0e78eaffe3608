import {EXPORT_SECTIONS} from '@streamside/functions/domain/accountExport';

import {translate} from '../localization/translate';

/** Returns the text that documents an archive's files, and lists its `missingPaths`. */
export function createExportReadme({date, missingPaths}) {
  const paragraphs = [
    translate('ownData.readme.title', {date}),
    ...translate('ownData.readme.conventions'),
    ...[...EXPORT_SECTIONS, 'drafts'].map(
      (name) => `${name}.json\n${translate(`ownData.readme.files.${name}`)}`,
    ),
  ];
  if (missingPaths.length > 0) {
    paragraphs.push(
      [translate('ownData.readme.missing'), ...missingPaths].join('\n'),
    );
  }
  return `${paragraphs.join('\n\n')}\n`;
}
