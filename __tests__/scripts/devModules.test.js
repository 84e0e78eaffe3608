import {listDevModules} from '../../scripts/support/devModules.mjs';

test.each(['', '/..'])(
  "listDevModules finds only the project's dev/ below the root '%s'",
  (rootPath) => {
    const sources = [
      '/services/configuration.js',
      '/dev/fakes/push.js',
      '/node_modules/library/dev/index.js',
    ].map((source) => rootPath + source);

    expect(listDevModules(sources)).toEqual([`${rootPath}/dev/fakes/push.js`]);
  },
);

test('listDevModules throws when sources do not locate the project root', () => {
  expect(() => listDevModules(['/index.js'])).toThrow('sources must include');
});
