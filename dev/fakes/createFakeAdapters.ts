import type {Skia} from '@shopify/react-native-skia';
import type {SqlJsStatic} from 'sql.js';

import type {InferenceRuntime} from '../../src/platform/InferenceRuntime';
import type {PdfViewer} from '../../src/platform/Pdf';
import type {PlatformAdapters} from '../../src/platform/PlatformAdapters';
import type {Timestamp} from '../../src/types/entities';
import {createCpuSurfaceFactory} from './createCpuSurfaceFactory';
import {createFakeClock, type FakeClock} from './createFakeClock';
import {createFakeDatabase, type DatabasePersistence} from './createFakeDatabase';
import {
  createFakeFileStorage,
  writeCacheFile,
  type FakeFileStorage,
  type FilePersistence,
} from './createFakeFileStorage';
import {createFakePermissions, type FakePermissions} from './createFakePermissions';
import {createFakeFilePicker, createFakeImagePicker, type FileChooser} from './createFakePickers';
import {
  createFakeReminderScheduler,
  type FakeReminderScheduler,
} from './createFakeReminderScheduler';
import {
  createFakeShareService,
  type FakeShareService,
  type RecordedShare,
} from './createFakeShareService';
import {createFakeZipArchiver} from './createFakeZipArchiver';
import type {DeviceState} from './DeviceState';

/** What differs between the browser and Node. */
export interface FakeHost {
  skia: typeof Skia;
  sqlJs: SqlJsStatic;
  inferenceRuntime: InferenceRuntime;
  getBaseTime(): Timestamp;
  chooseFiles: FileChooser;
  recognizeText(image: Uint8Array): Promise<string>;
  printPdf(html: string): Promise<{bytes: Uint8Array; pageCount: number}>;
  createPdfViewer(fileStorage: FakeFileStorage): PdfViewer;
  onShare?(share: RecordedShare): void;
  databasePersistence?: DatabasePersistence;
  filePersistence?: FilePersistence;
}

export interface FakeAdapters extends PlatformAdapters {
  device: DeviceState;
  clock: FakeClock;
  fileStorage: FakeFileStorage;
  permissions: FakePermissions;
  reminderScheduler: FakeReminderScheduler;
  shareService: FakeShareService;
}

export function createFakeAdapters(device: DeviceState, host: FakeHost): FakeAdapters {
  const clock = createFakeClock(device, host.getBaseTime);
  const fileStorage = createFakeFileStorage(device, host.filePersistence);

  function throwIfSet(key: 'failsInference' | 'failsPdfWriting' | 'failsTextRecognition') {
    if (device[key]) {
      throw new Error(`Simulated failure: ${key} is set`);
    }
  }

  return {
    device,
    clock,
    fileStorage,
    database: createFakeDatabase(device, host.sqlJs, host.databasePersistence),
    filePicker: createFakeFilePicker(fileStorage, host.chooseFiles),
    imagePicker: createFakeImagePicker(device, fileStorage, host.chooseFiles),
    inferenceRuntime: {
      async runCleanUpModel(image) {
        throwIfSet('failsInference');
        return host.inferenceRuntime.runCleanUpModel(image);
      },
    },
    PdfViewer: host.createPdfViewer(fileStorage),
    pdfWriter: {
      async writePdf(html) {
        throwIfSet('failsPdfWriting');
        const {bytes, pageCount} = await host.printPdf(html);
        return {path: await writeCacheFile(fileStorage, 'pdf', bytes), pageCount};
      },
    },
    permissions: createFakePermissions(device),
    reminderScheduler: createFakeReminderScheduler(device, clock),
    shareService: createFakeShareService(device, fileStorage, host.onShare),
    surfaceFactory: createCpuSurfaceFactory(host.skia),
    textRecognizer: {
      async recognizeText(imagePath) {
        throwIfSet('failsTextRecognition');
        return host.recognizeText(fileStorage.readBytes(imagePath));
      },
    },
    zipArchiver: createFakeZipArchiver(fileStorage),
  };
}
