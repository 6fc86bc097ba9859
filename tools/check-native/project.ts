import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

export const PLATFORMS = ['android', 'ios'] as const;
export type NativePlatform = (typeof PLATFORMS)[number];

/** Paths are relative to the project root, which is the working directory of an npm script. */
export const OUTPUT_DIRECTORY = 'build/native';

export function readTextFile(path: string): string {
  return readFileSync(path, 'utf8');
}

export function readJsonFile<Content>(path: string): Content {
  return JSON.parse(readTextFile(path));
}

/** Returns the standard output. A failure throws an error that includes the standard error. */
export function runCommand(command: string, parameters: string[]): string {
  return execFileSync(command, parameters, {encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity});
}
