/** Writes assets/licenses.json, the notices that the app shows, from the installed packages. */
import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {PROJECT_ROOT} from '../../dev/server/projectRoot';

const PACKAGE_DIRECTORY_MARKER = 'node_modules/';

interface Notice {
  name: string;
  license: string;
  text: string;
}

interface LockedPackage {
  license?: string;
  dev?: boolean;
  optional?: boolean;
}

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

function createReferenceNotice(name: string, license: string, address: string): Notice {
  return {name, license, text: `${name} is used under these terms: ${license}.\n\n${address}`};
}

function readPackageNotice(directory: string, {license = 'See notice'}: LockedPackage): Notice {
  const name = directory.split(PACKAGE_DIRECTORY_MARKER).at(-1) ?? directory;
  const texts = readdirSync(path.join(PROJECT_ROOT, directory), {withFileTypes: true})
    .filter(entry => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
    .map(entry => readProjectFile(`${directory}/${entry.name}`));
  return texts.length > 0
    ? {name, license, text: texts.join('\n\n')}
    : createReferenceNotice(name, license, `https://www.npmjs.com/package/${name}`);
}

/** Includes every production dependency, although some of them only take part in the build. */
function listPackageNotices(): Notice[] {
  const lockedPackages: Record<string, LockedPackage> = JSON.parse(
    readProjectFile('package-lock.json'),
  ).packages;
  return Object.entries(lockedPackages)
    .filter(([directory, {dev, optional}]) => directory !== '' && !dev && !optional)
    .filter(([directory]) => existsSync(path.join(PROJECT_ROOT, directory)))
    .map(([directory, lockedPackage]) => readPackageNotice(directory, lockedPackage));
}

/** Fonts and native libraries that are not npm packages themselves. */
function listBundledNotices(): Notice[] {
  return [
    {name: 'Inter', license: 'OFL-1.1', text: readProjectFile('assets/fonts/OFL.txt')},
    createReferenceNotice('Material Icons', 'Apache-2.0', 'https://fonts.google.com/icons'),
    createReferenceNotice('Skia', 'BSD-3-Clause', 'https://skia.org'),
    createReferenceNotice('SQLite', 'Public domain', 'https://sqlite.org/copyright.html'),
    createReferenceNotice(
      'ML Kit (Android)',
      'ML Kit Terms of Service',
      'https://developers.google.com/ml-kit/terms',
    ),
  ];
}

/** Joins hard-wrapped lines, which would wrap a second time on a phone. */
function reflowParagraphs(text: string): string {
  return text
    .trim()
    .split(/\r?\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function getSortKey({name}: Notice): string {
  return name.replace('@', '');
}

function writeNotices(): void {
  const noticesByName = new Map(
    [...listBundledNotices(), ...listPackageNotices()].map(notice => [
      notice.name,
      {...notice, text: reflowParagraphs(notice.text)},
    ]),
  );
  const notices = [...noticesByName.values()].sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second), 'en'),
  );
  const texts = [...new Set(notices.map(notice => notice.text))];
  const packages = notices.map(({text, ...notice}) => ({
    ...notice,
    textIndex: texts.indexOf(text),
  }));
  writeFileSync(path.join(PROJECT_ROOT, 'assets/licenses.json'), JSON.stringify({packages, texts}));
}

writeNotices();
