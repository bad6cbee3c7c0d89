// Validates build-config.json in the working directory and prints its settings, with defaults, as JSON.
// Gradle and Xcode run this on every build.
import {existsSync, readFileSync} from 'node:fs';

import {z} from 'zod';

import {buildSettingsSchema} from '../src/services/native/buildSettingsSchema';

const CONFIG_PATH = 'build-config.json';

try {
  const text = existsSync(CONFIG_PATH)
    ? readFileSync(CONFIG_PATH, 'utf8')
    : '{}';
  console.log(JSON.stringify(buildSettingsSchema.parse(JSON.parse(text))));
} catch (error) {
  const cause = error instanceof z.ZodError ? z.prettifyError(error) : error;
  // Xcode lists a line that starts with "error:" as a build issue.
  console.error(`error: ${CONFIG_PATH} is invalid: ${cause}`);
  process.exitCode = 1;
}
