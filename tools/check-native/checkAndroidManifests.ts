import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';
import {strFromU8, unzipSync} from 'fflate';
import {listLinkedPackages} from './autolinking';
import {readTextFile} from './project';

const EXPECTED_RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];
const METRICS_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

interface ManifestElement {
  'android:name': string;
  'tools:node'?: string;
}

interface Manifest {
  'uses-permission'?: ManifestElement[];
  application?: {'android:allowBackup'?: string; service?: ManifestElement[]};
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name => name === 'uses-permission' || name === 'service',
});

function parseManifest(xml: string): Manifest {
  return parser.parse(xml).manifest;
}

/** The manifests in a package's sources, and in the prebuilt archives that it ships. */
function readPackageManifests(packageName: string): Manifest[] {
  const directory = `node_modules/${packageName}/android`;
  const paths = existsSync(directory)
    ? readdirSync(directory, {recursive: true, encoding: 'utf8'})
    : [];
  const sourceManifests = paths
    .filter(path => /^src\/main\/AndroidManifest\w*\.xml$/.test(path))
    .map(path => readTextFile(`${directory}/${path}`));
  const archiveManifests = paths
    .filter(path => /^libs\/.*\.aar$/.test(path))
    .flatMap(path =>
      Object.values(
        unzipSync(readFileSync(`${directory}/${path}`), {
          filter: ({name}) => name === 'AndroidManifest.xml',
        }),
      ),
    )
    .map(bytes => strFromU8(bytes));
  return [...sourceManifests, ...archiveManifests].map(parseManifest);
}

function listPermissions(manifests: Manifest[]): ManifestElement[] {
  return manifests.flatMap(manifest => manifest['uses-permission'] ?? []);
}

function listRemovedNames(elements: ManifestElement[] = []): string[] {
  return elements
    .filter(element => element['tools:node'] === 'remove')
    .map(element => element['android:name']);
}

/** Merges permissions as Gradle does. Libraries that Gradle downloads from Maven are not visible. */
export function checkAndroidManifests(): void {
  const main = parseManifest(readTextFile('android/app/src/main/AndroidManifest.xml'));
  const release = parseManifest(readTextFile('android/app/src/release/AndroidManifest.xml'));
  const libraries = listLinkedPackages('android').flatMap(readPackageManifests);

  const removedNames = listRemovedNames(listPermissions([main, release]));
  const mergedNames = listPermissions([main, release, ...libraries])
    .map(permission => permission['android:name'])
    .filter(name => !removedNames.includes(name));
  assert.deepEqual([...new Set(mergedNames)].sort(), EXPECTED_RELEASE_PERMISSIONS);

  assert(
    listRemovedNames(release.application?.service).includes(METRICS_SERVICE),
    `The release manifest must remove the service ${METRICS_SERVICE}.`,
  );
  assert.equal(
    main.application?.['android:allowBackup'],
    'false',
    'android:allowBackup must be "false".',
  );
}
