import {mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {createTestImaging} from '../../test/support/createTestImaging';
import {createTestPhoto} from '../../test/support/createTestPhoto';
import {cleanDirectory} from './cleanDirectory';
import {listImageFiles} from './listImageFiles';

const PHOTO = createTestPhoto({width: 96, height: 64});

let inputDirectory: string;
let outputDirectory: string;

beforeEach(() => {
  inputDirectory = mkdtempSync(path.join(tmpdir(), 'clean-input-'));
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'clean-output-'));
});

afterEach(() => {
  rmSync(inputDirectory, {recursive: true});
  rmSync(outputDirectory, {recursive: true});
});

async function cleanFiles(files: Record<string, Uint8Array | string>, target = outputDirectory) {
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(inputDirectory, name)), {recursive: true});
    writeFileSync(path.join(inputDirectory, name), content);
  }
  const errorMessages = [];
  const results = cleanDirectory(createTestImaging(), inputDirectory, target, {usesModel: false});
  for await (const {errorMessage} of results) {
    errorMessages.push(errorMessage);
  }
  return errorMessages;
}

describe('cleanDirectory', () => {
  test('writes a JPEG under the same relative name, and skips labels', async () => {
    await cleanFiles({'maths/a.png': PHOTO, 'maths/a.labels.png': PHOTO});

    expect(listImageFiles(outputDirectory)).toEqual([path.join('maths', 'a.jpg')]);
  });

  test('continues after an undecodable file', async () => {
    const errorMessages = await cleanFiles({'a.jpg': 'text', 'b.jpg': PHOTO});

    expect(errorMessages).toEqual([expect.stringMatching(/isn’t an image/), null]);
  });

  test('never overwrites an input', async () => {
    await cleanFiles({'a.jpg': PHOTO}, inputDirectory);

    expect(readFileSync(path.join(inputDirectory, 'a.jpg')).equals(PHOTO)).toBe(true);
  });

  test('reports two inputs that share an output name', async () => {
    const errorMessages = await cleanFiles({'a.jpg': PHOTO, 'a.png': PHOTO});

    expect(errorMessages).toEqual([null, expect.stringMatching(/the output of a\.jpg/)]);
  });
});
