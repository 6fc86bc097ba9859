import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync} from 'node:fs';
import path from 'node:path';

import {withPreviewServer} from './withPreviewServer';

const TEST_DIRECTORY = path.dirname(__dirname);

/** Runs the test files whose names contain `filter`, one at a time, and returns the exit code. */
async function runTests(filter = ''): Promise<number> {
  const testPaths = readdirSync(TEST_DIRECTORY)
    .filter(name => name.endsWith('.test.ts') && name.includes(filter))
    .map(name => path.join(TEST_DIRECTORY, name));
  if (testPaths.length === 0) {
    throw new Error(`No test file in ${TEST_DIRECTORY} matches "${filter}"`);
  }

  return withPreviewServer(async () => {
    const options = ['--import=tsx', '--test', '--test-concurrency=1', '--test-reporter=spec'];
    const runner = spawn(process.execPath, [...options, ...testPaths], {stdio: 'inherit'});
    const [exitCode] = await once(runner, 'exit');
    return exitCode ?? 1;
  });
}

void runTests(process.argv[2]).then(process.exit);
