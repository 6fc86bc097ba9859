import assert from 'node:assert/strict';
import {mkdirSync, readdirSync, statSync} from 'node:fs';
import {relative} from 'node:path';
import {OUTPUT_DIRECTORY, readJsonFile, runCommand, type NativePlatform} from './project';

const DEVELOPMENT_PATH = /^(dev|test|tools)\/|^src\/.*\.test\.tsx?$/;

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform: NativePlatform, directory: string): void {
  mkdirSync(directory, {recursive: true});
  runCommand('npx', [
    'react-native',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // As in Gradle and Xcode, where hermesc optimizes instead.
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${directory}/index.bundle`,
    `--sourcemap-output=${directory}/index.map`,
    `--assets-dest=${directory}/assets`,
  ]);
}

function checkSources(sourceMapPath: string): void {
  const {sources} = readJsonFile<{sources: string[]}>(sourceMapPath);
  const paths = sources.map(source => relative('.', source));
  assert(paths.includes('src/App.tsx'), `${sourceMapPath} does not list src/App.tsx.`);
  const developmentPaths = paths.filter(path => DEVELOPMENT_PATH.test(path));
  assert(
    developmentPaths.length === 0,
    `The bundle holds development code: ${developmentPaths.join(', ')}`,
  );
}

function formatSize(paths: string[]): string {
  const byteCount = paths.reduce((total, path) => total + statSync(path).size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

/** Builds and compiles the release bundle, and prints its sizes. */
export function checkBundle(platform: NativePlatform): void {
  const directory = `${OUTPUT_DIRECTORY}/${platform}`;
  buildBundle(platform, directory);
  checkSources(`${directory}/index.map`);

  const assetPaths = readdirSync(`${directory}/assets`, {recursive: true, encoding: 'utf8'})
    .map(path => `${directory}/assets/${path}`)
    .filter(path => statSync(path).isFile());
  assert(
    assetPaths.some(path => path.endsWith('.onnx')),
    'The assets lack the clean-up model.',
  );

  const bundlePath = `${directory}/index.bundle`;
  const bytecodePath = `${directory}/index.hbc`;
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`;
  runCommand(hermesc, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  console.log(
    `  JavaScript ${formatSize([bundlePath])}, bytecode ${formatSize([bytecodePath])}, assets ${formatSize(assetPaths)}`,
  );
}
