import type {PlatformAdapters} from '../PlatformAdapters';
import {nativeClock} from './nativeClock';
import {nativeDatabase} from './nativeDatabase';
import {nativeFilePicker} from './nativeFilePicker';
import {nativeFileStorage} from './nativeFileStorage';
import {nativeImagePicker} from './nativeImagePicker';
import {createNativeInferenceRuntime} from './nativeInferenceRuntime';
import {NativePdfViewer} from './NativePdfViewer';
import {nativePdfWriter} from './nativePdfWriter';
import {nativePermissions} from './nativePermissions';
import {createNativeReminderScheduler} from './nativeReminderScheduler';
import {nativeShareService} from './nativeShareService';
import {nativeSurfaceFactory} from './nativeSurfaceFactory';
import {nativeTextRecognizer} from './nativeTextRecognizer';
import {nativeZipArchiver} from './nativeZipArchiver';

export function createNativeAdapters(): PlatformAdapters {
  return {
    clock: nativeClock,
    database: nativeDatabase,
    filePicker: nativeFilePicker,
    fileStorage: nativeFileStorage,
    imagePicker: nativeImagePicker,
    inferenceRuntime: createNativeInferenceRuntime(),
    PdfViewer: NativePdfViewer,
    pdfWriter: nativePdfWriter,
    permissions: nativePermissions,
    reminderScheduler: createNativeReminderScheduler(),
    shareService: nativeShareService,
    surfaceFactory: nativeSurfaceFactory,
    textRecognizer: nativeTextRecognizer,
    zipArchiver: nativeZipArchiver,
  };
}
