import {Skia} from '@shopify/react-native-skia';
import type {InitSqlJsStatic} from 'sql.js';

import {createFakeAdapters, type FakeAdapters} from '../../fakes/createFakeAdapters';
import type {RecordedShare} from '../../fakes/createFakeShareService';
import {createWasmInferenceRuntime} from '../../fakes/createWasmInferenceRuntime';
import {createBlob} from './blobs';
import {loadDeviceState, loadPersistence} from './browserStorage';
import {chooseFiles} from './chooseFiles';
import {loadModel} from './loadModel';
import {createPdfViewer, printPdf} from './pdf';
import {recognizeText} from './recognizeText';

// Defined by a script tag in app.html.
declare const initSqlJs: InitSqlJsStatic;

function downloadShare({bytes, mimeType, fileName}: RecordedShare) {
  const href = URL.createObjectURL(createBlob(bytes, mimeType));
  Object.assign(document.createElement('a'), {href, download: fileName}).click();
}

export async function createBrowserAdapters(): Promise<FakeAdapters> {
  const adapters = createFakeAdapters(loadDeviceState(), {
    ...(await loadPersistence()),
    skia: Skia,
    sqlJs: await initSqlJs({locateFile: fileName => `/static/sqljs/${fileName}`}),
    inferenceRuntime: createWasmInferenceRuntime(loadModel),
    getBaseTime: Date.now,
    chooseFiles,
    recognizeText,
    printPdf,
    createPdfViewer,
    onShare: downloadShare,
  });

  // A phone reads files off the JavaScript thread, so the screen repaints between two reads.
  const {readBase64} = adapters.fileStorage;
  adapters.fileStorage.readBase64 = async path => {
    await new Promise(resolve => setTimeout(resolve));
    return readBase64(path);
  };
  return adapters;
}
