import {openSampleNote} from './librarySteps';
import type {Phone} from './Phone';

/** Opens the builder on the sample library's "Biology · Midterm", from the home screen. */
export async function openWorkbookBuilder(phone: Phone): Promise<void> {
  await openSampleNote(phone);
  await phone.tapButton('Make Workbook');
  await phone.waitForText('Select all');
}

export async function openWorkbookView(phone: Phone): Promise<void> {
  await openWorkbookBuilder(phone);
  await phone.tapButton(/^Preview/);
  await phone.page.getByTestId('workbook-page-1').waitFor();
}
