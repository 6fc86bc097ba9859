import type {Clock} from './Clock';
import type {Database} from './Database';
import type {FilePicker} from './FilePicker';
import type {FileStorage} from './FileStorage';
import type {ImagePicker} from './ImagePicker';
import type {InferenceRuntime} from './InferenceRuntime';
import type {PdfViewer, PdfWriter} from './Pdf';
import type {Permissions} from './Permissions';
import type {ReminderScheduler} from './ReminderScheduler';
import type {ShareService} from './ShareService';
import type {SurfaceFactory} from './SurfaceFactory';
import type {TextRecognizer} from './TextRecognizer';
import type {ZipArchiver} from './ZipArchiver';

/** Everything that the app needs from the device. The entry point builds it. */
export interface PlatformAdapters {
  clock: Clock;
  database: Database;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  imagePicker: ImagePicker;
  inferenceRuntime: InferenceRuntime;
  PdfViewer: PdfViewer;
  pdfWriter: PdfWriter;
  permissions: Permissions;
  reminderScheduler: ReminderScheduler;
  shareService: ShareService;
  surfaceFactory: SurfaceFactory;
  textRecognizer: TextRecognizer;
  zipArchiver: ZipArchiver;
}
