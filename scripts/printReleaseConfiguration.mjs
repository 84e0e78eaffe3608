// Prints the release configuration as JSON, or exits with status 1 and the name
// of a missing variable. Gradle and Xcode run it in every release build.
import {existsSync} from 'node:fs';

import {readConfiguration} from '../services/configuration.js';

if (existsSync('.env')) {
  process.loadEnvFile('.env');
}

try {
  console.log(JSON.stringify(readConfiguration()));
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
