/** `firebase deploy` uploads `functions/` without the workspace's lockfile. */
import {execSync} from 'node:child_process';
import {cpSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import firebaseConfig from '../../firebase.json';

const MANIFEST_FILES = [
  'package.json',
  'package-lock.json',
  'functions/package.json',
];

let projectDirectory;

function listLockedPackages(directory) {
  const {packages} = JSON.parse(
    readFileSync(join(directory, 'package-lock.json'), 'utf8'),
  );
  return Object.entries(packages)
    .filter(([path]) => path !== '')
    .map(([path, {version}]) => `${path}@${version}`);
}

beforeEach(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'functions-lockfile-'));
  for (const file of MANIFEST_FILES) {
    cpSync(file, join(projectDirectory, file));
  }
});
afterEach(() => rmSync(projectDirectory, {recursive: true}));

test("predeploy locks functions/ to the versions in the workspace's lockfile", () => {
  for (const command of firebaseConfig.functions.predeploy) {
    execSync(command, {cwd: projectDirectory, stdio: 'pipe'});
  }

  const lockedPackages = listLockedPackages(
    join(projectDirectory, 'functions'),
  );
  expect(lockedPackages).toContainEqual(
    expect.stringContaining('/firebase-admin@'),
  );
  expect(listLockedPackages('.')).toEqual(
    expect.arrayContaining(lockedPackages),
  );
});
