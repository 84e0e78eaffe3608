// Writes the app's time zone data: moment-timezone's, which extends to the year
// 2499, limited to FIRST_YEAR through LAST_YEAR. Run it after upgrading the package.
import {writeFileSync} from 'node:fs';

import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils.js';

const OUTPUT_PATH = 'logic/calendar/timeZoneData.json';
// The earliest date of a journal entry is in 1900.
const FIRST_YEAR = 1900;
const LAST_YEAR = 2100;

const {version, zones, links} = moment.tz.filterLinkPack(
  {
    version: moment.tz.dataVersion,
    zones: moment.tz.names().map((name) => moment.tz.zone(name)),
    links: [],
  },
  FIRST_YEAR,
  LAST_YEAR,
);

writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify({version, zones, links}, null, 2)}\n`,
);
console.log(`${OUTPUT_PATH}: version ${version}, ${zones.length} zones`);
