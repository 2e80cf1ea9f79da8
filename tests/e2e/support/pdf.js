import fs from 'node:fs';

/** Lists where a page draws each image, in points from its bottom left corner. */
async function listImages(page, { OPS, Util }) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const savedMatrices = [];
  const images = [];
  let matrix = [1, 0, 0, 1, 0, 0];
  fnArray.forEach((operator, index) => {
    if (operator === OPS.save) savedMatrices.push(matrix);
    if (operator === OPS.restore) matrix = savedMatrices.pop();
    if (operator === OPS.transform) matrix = Util.transform(matrix, argsArray[index]);
    if (operator === OPS.paintImageXObject) {
      const [, pixelWidth, pixelHeight] = argsArray[index];
      const [width, , , height, x, y] = matrix;
      images.push({ pixelWidth, pixelHeight, width, height, x, y });
    }
  });
  return images;
}

/** Returns a { size, text, images } for each page, with one space between any two words. */
export async function readPdfPages(filePath) {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const data = new Uint8Array(fs.readFileSync(filePath));
  const document = await pdfjs.getDocument({ data, verbosity: pdfjs.VerbosityLevel.ERRORS })
    .promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const page = await document.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
    pages.push({
      size: page.view.slice(2),
      text: text.replace(/\s+/g, ' '),
      images: await listImages(page, pdfjs),
    });
  }
  await document.destroy();
  return pages;
}
