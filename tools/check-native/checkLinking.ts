import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {listLinkedPackages} from './autolinking';
import {
  OUTPUT_DIRECTORY,
  PLATFORMS,
  readJsonFile,
  readTextFile,
  runCommand,
  type NativePlatform,
} from './project';

const ML_KIT = '@react-native-ml-kit/text-recognition';
const VISION = 'vision-text-recognizer';

interface PackageManifest {
  version: string;
  dependencies: Record<string, string>;
  codegenConfig?: {name: string};
}

function readPackageManifest(packageName: string): PackageManifest {
  return readJsonFile(`node_modules/${packageName}/package.json`);
}

function listNativeDependencies(): string[] {
  const {dependencies} = readJsonFile<PackageManifest>('package.json');
  return Object.keys(dependencies).filter(
    name =>
      existsSync(`node_modules/${name}/android/build.gradle`) ||
      existsSync(`node_modules/${name}/android/build.gradle.kts`),
  );
}

function listExpectedPackages(platform: NativePlatform): string[] {
  const names = listNativeDependencies();
  return platform === 'android' ? names : [...names.filter(name => name !== ML_KIT), VISION];
}

export function checkAutolinking(): void {
  for (const platform of PLATFORMS) {
    const linkedNames = listLinkedPackages(platform);
    for (const name of listExpectedPackages(platform)) {
      assert(linkedNames.includes(name), `${name} is not linked on ${platform}.`);
    }
    assert(
      platform === 'android' || !linkedNames.includes(ML_KIT),
      `${ML_KIT} is linked on iOS, where its usage metrics cannot be blocked.`,
    );
  }
}

export function checkCodegen(): void {
  const specNames = listNativeDependencies().flatMap(
    name => readPackageManifest(name).codegenConfig?.name ?? [],
  );
  for (const platform of PLATFORMS) {
    const directory = `${OUTPUT_DIRECTORY}/codegen/${platform}`;
    const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
    runCommand('node', [
      script,
      '--path',
      '.',
      '--targetPlatform',
      platform,
      '--outputPath',
      directory,
    ]);
    const generatedPaths = readdirSync(directory, {recursive: true, encoding: 'utf8'});
    for (const specName of specNames) {
      assert(
        generatedPaths.some(path => path.includes(specName)),
        `Codegen wrote no ${platform} files for ${specName}.`,
      );
    }
  }
}

/** Unpatched, both builds fetch the newest native runtime, and newer releases upload telemetry. */
export function checkOnnxRuntimePins(): void {
  const name = 'onnxruntime-react-native';
  const {version} = readPackageManifest(name);
  const pinsByFile = {
    'android/build.gradle': `onnxruntime-android:${version}@aar`,
    [`${name}.podspec`]: `spec.dependency "onnxruntime-c", "${version}"`,
  };
  for (const [file, pin] of Object.entries(pinsByFile)) {
    assert(
      readTextFile(`node_modules/${name}/${file}`).includes(pin),
      `${name}/${file} lacks the pin ${pin}. Apply or update its patch in patches/.`,
    );
  }
}
