import {parseArgs} from 'node:util';
import {cleanDirectory} from './cleanDirectory';
import {createNodeImagingContext} from './createNodeImagingContext';
import {runCommand} from './runCommand';

const USAGE = 'Usage: npm run clean-images -- <inputDirectory> <outputDirectory> [--shader-only]';

runCommand(async () => {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {'shader-only': {type: 'boolean'}},
  });
  const [inputDirectory, outputDirectory] = positionals;
  if (!inputDirectory || !outputDirectory || positionals.length > 2) {
    throw new Error(USAGE);
  }

  const imaging = await createNodeImagingContext();
  const results = cleanDirectory(imaging, inputDirectory, outputDirectory, {
    usesModel: !values['shader-only'],
  });
  for await (const {inputPath, errorMessage} of results) {
    if (errorMessage === null) {
      console.log(`Cleaned ${inputPath}`);
    } else {
      console.error(`Skipped ${inputPath}: ${errorMessage}`);
      process.exitCode = 1;
    }
  }
});
