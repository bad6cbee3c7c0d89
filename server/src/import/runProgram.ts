import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';

const MAX_ERROR_OUTPUT_LENGTH = 2000;

/** Yields the lines of a program's standard output, and throws unless it exits with 0. */
export async function* runProgram(
  executable: string,
  programArguments: string[],
): AsyncGenerator<string> {
  const name = path.basename(executable);
  const child = spawn(executable, programArguments, {
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  await once(child, 'spawn').catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `cannot start ${name} (${error.code}); see the requirements in docs/server.md`,
    );
  });
  const closeEvent = once(child, 'close');
  let errorOutput = '';
  child.stderr.on('data', chunk => {
    errorOutput = (errorOutput + chunk).slice(-MAX_ERROR_OUTPUT_LENGTH);
  });

  try {
    yield* createInterface({input: child.stdout});
    const [exitCode, signal] = await closeEvent;
    if (exitCode !== 0) {
      throw new Error(
        `${name} exited with ${exitCode ?? signal}\n${errorOutput}`.trim(),
      );
    }
  } finally {
    child.kill();
  }
}
