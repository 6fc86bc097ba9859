import type {Skia} from '@shopify/react-native-skia';
import {mkdir, readdir, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';

import {loadNodeSkia} from '../../dev/node/createNodeAdapters';
import {PROJECT_ROOT} from '../../dev/server/projectRoot';
import {withPhone} from '../../test/e2e/support/withPhone';
import {withPreviewServer} from '../../test/e2e/support/withPreviewServer';
import {captureVariants} from './captureVariants';
import {joinImages} from './joinImages';
import {parseOptions, type ScreenshotOptions} from './parseOptions';
import type {Scenario} from './Scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots');

const requireModule = createRequire(__filename);

interface AreaScenario extends Scenario {
  /** The name of the scenario's file. */
  area: string;
}

async function loadScenarios(filter: string): Promise<AreaScenario[]> {
  const fileNames = await readdir(SCENARIO_DIRECTORY);
  return fileNames
    .flatMap(fileName => {
      const scenarios: Scenario[] =
        requireModule(path.join(SCENARIO_DIRECTORY, fileName)).scenarios ?? [];
      return scenarios.map(scenario => ({...scenario, area: path.parse(fileName).name}));
    })
    .filter(({area, name}) => `${area}/${name}`.includes(filter));
}

function runScenario(
  {area, library, device, run}: AreaScenario,
  {variants, deviceScaleFactor}: ScreenshotOptions,
  skia: typeof Skia,
): Promise<void> {
  const {colorScheme, viewport} = variants[0]!;
  return withPhone({library, device, colorScheme, viewport, deviceScaleFactor}, phone =>
    run(phone, async (stateName, prepare) => {
      const pngFiles = await captureVariants(phone.page, variants, prepare);
      const stateDirectory = path.join(OUTPUT_DIRECTORY, area, stateName);
      await mkdir(stateDirectory, {recursive: true});
      for (const [index, {name}] of variants.entries()) {
        await writeFile(path.join(stateDirectory, `${name}.png`), pngFiles[index]!);
      }
      await writeFile(`${stateDirectory}.png`, joinImages(skia, pngFiles));
      console.log(`${path.relative(PROJECT_ROOT, stateDirectory)}.png`);
    }),
  );
}

/** Continues past a failed scenario, and returns the exit code. */
async function takeScreenshots(options: ScreenshotOptions): Promise<number> {
  const scenarios = await loadScenarios(options.filter);
  if (scenarios.length === 0) {
    throw new Error(`No scenario in ${SCENARIO_DIRECTORY} matches "${options.filter}"`);
  }
  const skia = await loadNodeSkia();

  return withPreviewServer(async () => {
    let exitCode = 0;
    for (const scenario of scenarios) {
      await runScenario(scenario, options, skia).catch((error: Error) => {
        console.error(`Scenario ${scenario.area}/${scenario.name} failed: ${error.message}`);
        exitCode = 1;
      });
    }
    return exitCode;
  });
}

void takeScreenshots(parseOptions()).then(process.exit);
