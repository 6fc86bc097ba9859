import type {Skia} from '@shopify/react-native-skia';
import {createRequire} from 'node:module';
import initSqlJs from 'sql.js';

import {
  createNodeInferenceRuntime,
  createScriptedAdapters,
  type ScriptedAdapters,
} from './createScriptedAdapters';

const requireModule = createRequire(__filename);

/** Skia's package root imports React Native, so Node builds the same API from CanvasKit. */
export async function loadNodeSkia(): Promise<typeof Skia> {
  const canvasKit = await requireModule('canvaskit-wasm/bin/full/canvaskit')();
  return requireModule('@shopify/react-native-skia/lib/commonjs/skia/web').JsiSkApi(canvasKit);
}

/** Builds the fakes for a command-line tool, with real SQLite, Skia and the real model. */
export async function createNodeAdapters(skia: typeof Skia): Promise<ScriptedAdapters> {
  return createScriptedAdapters({
    skia,
    sqlJs: await initSqlJs(),
    inferenceRuntime: createNodeInferenceRuntime(() => requireModule('onnxruntime-web')),
  });
}
