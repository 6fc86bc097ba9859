import {getDefaultConfig, mergeConfig} from '@react-native/metro-config';
import type {ConfigT} from 'metro-config';
import {availableParallelism} from 'node:os';
import path from 'node:path';

import {PROJECT_ROOT} from './projectRoot';

const PROGRESS_INTERVAL_MILLISECONDS = 5000;

function createProgressReporter(): ConfigT['reporter'] {
  let reportedAt = Date.now();
  return {
    update(event) {
      if (event.type === 'bundle_build_started') {
        reportedAt = Date.now();
      } else if (
        event.type === 'bundle_transform_progressed' &&
        Date.now() - reportedAt > PROGRESS_INTERVAL_MILLISECONDS
      ) {
        reportedAt = Date.now();
        console.log(`Bundling: ${event.transformedFileCount} of ${event.totalFileCount} modules`);
      }
    },
  };
}

export function createMetroConfig(port: number): ConfigT {
  return mergeConfig(getDefaultConfig(PROJECT_ROOT), {
    maxWorkers: Math.max(2, Math.floor(availableParallelism() / 2)),
    reporter: createProgressReporter(),
    server: {port},
    watchFolders: [PROJECT_ROOT],
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: [],
      useWatchman: false,
      blockList: [/[/\\](android|ios|cpp|\.venv)[/\\]/],
      // The only alias: react-native-web is the preview's renderer.
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          {...context, preferNativePlatform: false},
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: {getPolyfills: () => [], getModulesRunBeforeMainModule: () => []},
    transformer: {assetRegistryPath: path.join(__dirname, 'assetRegistry.js')},
  });
}
