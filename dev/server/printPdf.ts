import {launchChromium} from './launchChromium';

/** Prints `html` on A4 pages without margins. The page can make no request. */
export async function printPdf(html: string): Promise<Buffer> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({offline: true});
    await page.setContent(html);
    return await page.pdf({format: 'A4', printBackground: true});
  } finally {
    await browser.close();
  }
}
