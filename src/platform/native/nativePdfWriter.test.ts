import {generatePDF} from 'react-native-html-to-pdf';
import {nativePdfWriter, PDF_TIMEOUT_MS} from './nativePdfWriter';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

const generatePdfMock = generatePDF as jest.Mock;

beforeEach(() => {
  jest.useFakeTimers();
  generatePdfMock.mockReset().mockResolvedValue({filePath: '/tmp/out.pdf', numberOfPages: '3'});
});
afterEach(() => jest.useRealTimers());

test('the page count is a number', async () => {
  expect(await nativePdfWriter.writePdf('<p>')).toEqual({path: '/tmp/out.pdf', pageCount: 3});
});

test('pages are white A4 without padding', async () => {
  await nativePdfWriter.writePdf('<p>');
  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({width: 595, height: 842, padding: 0, bgColor: '#FFFFFF'}),
  );
});

test("a failed conversion rejects with the library's error", async () => {
  generatePdfMock.mockRejectedValue(new Error('PDF write failed'));
  await expect(nativePdfWriter.writePdf('<p>')).rejects.toThrow('PDF write failed');
});

test('a conversion that never settles times out', async () => {
  generatePdfMock.mockReturnValue(new Promise(() => {}));
  const assertion = expect(nativePdfWriter.writePdf('<p>')).rejects.toThrow('did not finish');
  await jest.advanceTimersByTimeAsync(PDF_TIMEOUT_MS);
  await assertion;
});

test('a second conversion waits for the first', async () => {
  generatePdfMock.mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 1000, {})));
  nativePdfWriter.writePdf('<p>first');
  nativePdfWriter.writePdf('<p>second');
  await jest.advanceTimersByTimeAsync(999);
  expect(generatePDF).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(generatePDF).toHaveBeenCalledTimes(2);
});
