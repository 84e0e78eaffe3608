// Every release entry imports this module, so its path locates the project root.
const KNOWN_MODULE = '/services/configuration.js';

/** Returns the entries of a source map's `sources` that are in the project's dev/. */
export function listDevModules(sources) {
  const knownSource = sources.find((source) => source.endsWith(KNOWN_MODULE));
  if (!knownSource) {
    throw new Error(`sources must include ${KNOWN_MODULE}`);
  }
  const rootPath = knownSource.slice(0, -KNOWN_MODULE.length);
  return sources.filter((source) => source.startsWith(`${rootPath}/dev/`));
}
