import {AxeBuilder} from '@axe-core/playwright';

const SERIOUS_IMPACTS = ['serious', 'critical'];
const MAX_HTML_LENGTH = 200;

/** Returns one line for each element of `page` with a serious or critical axe violation. */
export async function listSeriousViolations(page) {
  const {violations} = await new AxeBuilder({page})
    // Legacy mode needs no second page to merge the results of frames.
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(({html}) => `${id}: ${html.slice(0, MAX_HTML_LENGTH)}`),
    );
}
