import {Skia} from '@shopify/react-native-skia';
import type * as OnnxRuntime from 'onnxruntime-web';
import type {SqlJsStatic} from 'sql.js';

import type {DeviceState} from '../../dev/fakes/DeviceState';
import {
  createNodeInferenceRuntime,
  createScriptedAdapters,
  type ScriptedAdapters,
} from '../../dev/node/createScriptedAdapters';

export {INITIAL_TIME} from '../../dev/node/createScriptedAdapters';

// Globals set by environment.js.
declare const sqlJs: SqlJsStatic;
declare const loadOnnxRuntime: () => typeof OnnxRuntime;

export type TestAdapters = ScriptedAdapters;

const inferenceRuntime = createNodeInferenceRuntime(loadOnnxRuntime);

/** Returns the fakes of a phone with empty storage. */
export function createTestAdapters(device?: Partial<DeviceState>): TestAdapters {
  return createScriptedAdapters({skia: Skia, sqlJs, inferenceRuntime}, device);
}
