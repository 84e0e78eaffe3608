import {createSampleRecords} from '../../dev/seed/journal.sample.mjs';
import {createMember} from '../../dev/seed/members.mjs';
import {TODAY} from './habits';
import {renderApp} from './renderApp';

const SAMPLE_RECORDS = createSampleRecords({
  now: Date.parse(TODAY),
  today: TODAY,
});

/** Launches the app at `path` for a new member, by default with the sample entries. */
export async function renderJournal(path, records = SAMPLE_RECORDS) {
  const member = await createMember({records});
  return {member, services: await renderApp({member, path})};
}
