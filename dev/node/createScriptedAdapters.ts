import {strToU8} from 'fflate';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type * as OnnxRuntime from 'onnxruntime-web';
import {useEffect} from 'react';

import type {InferenceRuntime} from '../../src/platform/InferenceRuntime';
import type {PdfViewerProps} from '../../src/platform/Pdf';
import {createFakeAdapters, type FakeAdapters, type FakeHost} from '../fakes/createFakeAdapters';
import type {FakeFileStorage} from '../fakes/createFakeFileStorage';
import {createWasmInferenceRuntime} from '../fakes/createWasmInferenceRuntime';
import {DEFAULT_DEVICE_STATE, type DeviceState} from '../fakes/DeviceState';

const MODEL_PATH = path.join(__dirname, '../../assets/models/clean-up.onnx');

/** 10:00 local time on Wednesday, 14 January 2026. The clock moves only when it is told to. */
export const INITIAL_TIME = new Date(2026, 0, 14, 10).getTime();

/** The inputs and outputs that a person or a native library supplies on a phone. */
export interface ScriptedResponses {
  /** The camera, the gallery and the ZIP picker take files from the front; empty cancels. */
  filesToPick: Uint8Array[];
  recognizedText: string;
  printedHtmlDocuments: string[];
}

export interface ScriptedAdapters extends FakeAdapters {
  script: ScriptedResponses;
}

export function createNodeInferenceRuntime(
  loadOnnxRuntime: () => typeof OnnxRuntime,
): InferenceRuntime {
  return createWasmInferenceRuntime(async () => {
    const model = new Uint8Array(await readFile(MODEL_PATH));
    const {Tensor, InferenceSession, env} = loadOnnxRuntime();
    env.wasm.numThreads = 1;
    return {Tensor, session: await InferenceSession.create(model)};
  });
}

/** Counts the elements with the class `page`, since nothing lays the HTML out in Node. */
function countPages(html: string): number {
  return html.match(/class="page[ "]/g)?.length ?? 1;
}

/** The scripted printer stores the HTML itself, and this viewer only reports its page count. */
function createPdfViewer(fileStorage: FakeFileStorage) {
  return function ScriptedPdfViewer({path: pdfPath, onLoad, onError}: PdfViewerProps) {
    useEffect(() => {
      fileStorage.readText(pdfPath).then(html => onLoad(countPages(html)), onError);
      // eslint-disable-next-line react-hooks/exhaustive-deps -- A viewer loads each path once.
    }, [pdfPath]);
    return null;
  };
}

export function createScriptedAdapters(
  libraries: Pick<FakeHost, 'skia' | 'sqlJs' | 'inferenceRuntime'>,
  deviceOverrides: Partial<DeviceState> = {},
): ScriptedAdapters {
  const script: ScriptedResponses = {filesToPick: [], recognizedText: '', printedHtmlDocuments: []};
  const adapters = createFakeAdapters(
    {...DEFAULT_DEVICE_STATE, ...deviceOverrides},
    {
      ...libraries,
      getBaseTime: () => INITIAL_TIME,
      chooseFiles: async (_source, selectionLimit) => script.filesToPick.splice(0, selectionLimit),
      recognizeText: async () => script.recognizedText,
      async printPdf(html) {
        script.printedHtmlDocuments.push(html);
        return {bytes: strToU8(html), pageCount: countPages(html)};
      },
      createPdfViewer,
    },
  );
  return {...adapters, script};
}
