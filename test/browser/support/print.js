import { PDFDocument } from 'pdf-lib';

const PAPER_PX = { A4: [794, 1123], Letter: [816, 1056] };

/** Prints a report with Chromium, and measures how it sits on the paper. */
export async function print(context, html, format, path) {
  const [width, height] = PAPER_PX[format];
  const page = await context.newPage();
  await page.setViewportSize({ width, height });
  await page.setContent(html);
  const layout = await page.evaluate((paperHeight) => {
    const elements = [...document.querySelectorAll('body, body :not(svg, path)')];
    const fontPoints = (element) => parseFloat(getComputedStyle(element).fontSize) * 0.75;
    return {
      text: document.body.innerText.replace(/\s+/g, ' '),
      filled: document.body.offsetHeight / paperHeight,
      smallestType: Math.min(...elements.map(fontPoints)),
      clipped: elements.filter(
        (element) => element.clientWidth && element.scrollWidth > element.clientWidth + 1,
      ).length,
    };
  }, height);
  const pdf = await PDFDocument.load(await page.pdf({ format, path }));
  await page.close();
  return { ...layout, pages: pdf.getPageCount() };
}
