import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {getErrorMessage} from '../../src/domain/UserError';
import type {ImagingContext} from '../../src/imaging/ImagingContext';
import {cleanPhoto} from './cleanPhoto';
import {listImageFiles, replaceExtension} from './listImageFiles';

export interface FileResult {
  /** Relative to the input directory. */
  inputPath: string;
  errorMessage: string | null;
}

/** Cleans each image under `inputDirectory`. A file that fails does not stop the others. */
export async function* cleanDirectory(
  imaging: ImagingContext,
  inputDirectory: string,
  outputDirectory: string,
  options: {usesModel: boolean},
): AsyncGenerator<FileResult> {
  const inputPaths = listImageFiles(inputDirectory);
  if (inputPaths.length === 0) {
    throw new Error(`inputDirectory holds no image: ${inputDirectory}`);
  }
  // The file that each path holds, so that no input and no earlier output is overwritten.
  const occupiedPaths = new Map(
    inputPaths.map(inputPath => [path.resolve(inputDirectory, inputPath), 'an input file']),
  );

  for (const inputPath of inputPaths) {
    const outputPath = path.resolve(outputDirectory, replaceExtension(inputPath, '.jpg'));
    try {
      if (occupiedPaths.has(outputPath)) {
        throw new Error(`${outputPath} is ${occupiedPaths.get(outputPath)}`);
      }
      const base64 = readFileSync(path.join(inputDirectory, inputPath), 'base64');
      const {jpegBase64} = await cleanPhoto(imaging, base64, options);
      mkdirSync(path.dirname(outputPath), {recursive: true});
      writeFileSync(outputPath, jpegBase64, 'base64');
      occupiedPaths.set(outputPath, `the output of ${inputPath}`);
      yield {inputPath, errorMessage: null};
    } catch (error) {
      yield {inputPath, errorMessage: getErrorMessage(error)};
    }
  }
}
