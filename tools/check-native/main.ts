import {rmSync} from 'node:fs';
import {checkAndroidManifests} from './checkAndroidManifests';
import {checkBundle} from './checkBundle';
import {checkIosProject} from './checkIosProject';
import {checkAutolinking, checkCodegen, checkOnnxRuntimePins} from './checkLinking';
import {OUTPUT_DIRECTORY} from './project';

const CHECKS: Record<string, () => void> = {
  'ONNX Runtime pins': checkOnnxRuntimePins,
  'Android manifests': checkAndroidManifests,
  'iOS project': checkIosProject,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Android release bundle': () => checkBundle('android'),
  'iOS release bundle': () => checkBundle('ios'),
};

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});

try {
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    console.log(`Checking: ${name}`);
    runCheck();
  }
  console.log('All native checks passed. No native code was compiled.');
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
