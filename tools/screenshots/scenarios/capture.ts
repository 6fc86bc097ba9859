import {
  CHOICE_QUESTION,
  createDiagonal,
  dragOnPhoto,
  dragOnQuestion,
  getCropEditor,
  getOptionEditor,
  openSource,
  OPTION_BOXES,
  photographPhysicsPaper,
  selectRadio,
  SHORT_QUESTION,
  waitForRecognition,
} from '../../../test/e2e/support/captureSteps';
import {openSampleNote} from '../../../test/e2e/support/librarySteps';
import type {Phone} from '../../../test/e2e/support/Phone';
import type {Capture, Scenario} from '../Scenario';

const DAMAGED_FILE = {name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('damaged')};

async function openAnswer(phone: Phone, cropPath: typeof CHOICE_QUESTION) {
  await openSource(phone);
  await photographPhysicsPaper(phone);
  await dragOnPhoto(phone, cropPath);
  await phone.tapButton('Confirm');
  await phone.tapButton('Next');
}

export const scenarios: Scenario[] = [
  {
    name: 'source',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await openSource(phone);
      await capture('source');
      await phone.updateDevice({cameraPermission: 'denied'});
      await capture('source-denied');
      await phone.updateDevice({cameraPermission: 'granted', hasCamera: false});
      await phone.tapButton('Camera');
      await capture('source-no-camera');
      await phone.pickFiles(() => phone.tapButton('Gallery'), [DAMAGED_FILE, DAMAGED_FILE]);
      await capture('crop-damaged');
    },
  },
  {
    name: 'crop',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await openSource(phone);
      await photographPhysicsPaper(phone);
      await capture('crop-start');
      await dragOnPhoto(phone, SHORT_QUESTION, {beforeRelease: () => capture('crop-magnifier')});
      await selectRadio(phone, 'Corners');
      await dragOnPhoto(phone, createDiagonal(0.88, 0.4, 0.9, 0.37));
      await capture('crop-corners');
      await phone.tapButton('Rotate');
      await capture('crop-rotated');
      await phone.tapButton('New photo');
      await capture('crop-new-photo');
      await phone.tapButton('Camera');
      await phone.tapButton('Cancel');
      await phone.tapButton('Close');
      await capture('crop-leave');
    },
  },
  {
    name: 'short-answer',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await openAnswer(phone, SHORT_QUESTION);
      await phone.tapButton('Save');
      await capture('answer-short-empty');
      await phone.getText('Still cleaning…').waitFor({state: 'hidden'});
      await phone.fillField('Correct answer', '3 m/s');
      await phone.tapButton('Squared');
      await capture('answer-short');
      await phone.updateDevice({isDiskFull: true});
      await phone.tapButton('Save');
      await phone.waitForText('Couldn’t save the question');
      await capture('answer-disk-full');
      await phone.updateDevice({isDiskFull: false});
      await phone.tapButton('OK');
      await phone.tapButton('Save and crop next');
      await phone.waitForText('1 saved');
      await capture('crop-next');
    },
  },
  {
    name: 'several-photos',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await openSource(phone);
      const file = {
        name: 'screen.png',
        mimeType: 'image/png',
        buffer: await phone.page.screenshot(),
      };
      await phone.pickFiles(() => phone.tapButton('Gallery'), [file, file]);
      await getCropEditor(phone).waitFor();
      await capture('crop-several-photos');
      await phone.page.evaluate(() => {
        window.preview.adapters.inferenceRuntime.runCleanUpModel = () => new Promise(() => {});
      });
      await phone.tapButton('Confirm');
      await phone.tapButton('Next');
      await phone.fillField('Correct answer', '42');
      await phone.tapButton('Save, next');
      await capture('answer-saving');
    },
  },
  {
    name: 'choice',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await openAnswer(phone, CHOICE_QUESTION);
      await selectRadio(phone, 'Multiple choice');
      await capture('answer-choice-empty');
      for (const box of OPTION_BOXES) {
        await dragOnQuestion(phone, box);
      }
      await waitForRecognition(phone);
      await phone.tapButton('Save');
      await capture('answer-choice-blocked');
      await selectRadio(phone, 'Option 3 is correct');
      await capture('answer-choice');
      await dragOnQuestion(phone, [{x: 0.2, y: 0.55}]);
      await phone.pinch(getOptionEditor(phone), 1.2);
      await capture('answer-choice-selected');
    },
  },
  {
    name: 'edit',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await openSampleNote(phone);
      await phone.tapButton(/^Question 1,/);
      await phone.tapButton('Edit answer');
      await capture('edit-answer');
      await phone.tapButton('Remove option 4');
      await phone.tapButton('Close');
      await capture('edit-answer-leave');
      await phone.tapButton('Discard');
      await phone.tapButton('Clean again');
      await phone.getButton('Undo').waitFor();
      await capture('edit-clean-up');
      await phone.tapButton('Back');
      await phone.tapButton('Replace image');
      await capture('replace-source');
      await photographPhysicsPaper(phone);
      await dragOnPhoto(phone, CHOICE_QUESTION);
      await phone.tapButton('Confirm');
      await phone.tapButton('Next');
      await phone.tapButton('Save');
      await capture('replace-answer');
    },
  },
];
