import type {Phone} from './Phone';

export async function addSubject(phone: Phone, name: string): Promise<void> {
  await phone.tapButton('Add subject');
  await phone.fillField('Name', name);
  await phone.tapButton('Save');
  await waitForOverlaysToClose(phone);
}

export async function addNote(phone: Phone, title: string): Promise<void> {
  await phone.tapButton('Add note');
  await phone.fillField('Title', title);
  await phone.tapButton('Save');
  await waitForOverlaysToClose(phone);
}

/** Opens the sample library's "Biology · Midterm" from the home screen. */
export async function openSampleNote(phone: Phone): Promise<void> {
  await phone.tapButton(/^Biology/);
  await phone.tapButton(/^Midterm/);
  await phone.getButton(/^Question 1,/).waitFor();
}

export async function dismissOverlay(phone: Phone): Promise<void> {
  await phone.getButton('Dismiss').tap({position: {x: 8, y: 8}});
}

function waitForOverlaysToClose(phone: Phone): Promise<void> {
  return phone.page.getByLabel('Dismiss').last().waitFor({state: 'detached'});
}

/** Runs `statements` on the app's database, then restarts the app so that it reads them. */
export async function changeDatabase(phone: Phone, statements: string[]): Promise<void> {
  await phone.page.evaluate(async sqlStatements => {
    const connection = await window.preview.adapters.database.open();
    for (const sql of ['BEGIN', ...sqlStatements, 'COMMIT']) {
      await connection.execute(sql);
    }
  }, statements);
  await phone.restart();
}

/** Returns SQL that adds `count` copies of one question, which share its files, to "Midterm". */
export function createCopyQuestionsSql(count: number): string {
  return `WITH RECURSIVE numbers (number) AS
      (SELECT 1 UNION ALL SELECT number + 1 FROM numbers WHERE number < ${count})
    INSERT INTO questions (id, noteId, type, shortAnswer, createdAt, imageUri, originalUri,
      thumbnailUri, imageWidth, imageHeight, imageEdits, searchText)
    SELECT 'copy' || number, noteId, 'short', 'Answer', createdAt, imageUri, originalUri,
      thumbnailUri, imageWidth, imageHeight, imageEdits, ''
    FROM numbers, (
      SELECT * FROM questions WHERE noteId = (SELECT id FROM notes WHERE title = 'Midterm') LIMIT 1
    )`;
}
