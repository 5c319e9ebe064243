import { getDocument, PDFWorker } from 'pdfjs-dist';
import type { PDFPageProxy } from 'pdfjs-dist';
import PdfJsWorker from 'pdfjs-dist/build/pdf.worker.mjs?worker';

import { createElement } from './system-ui';

const RENDER_SCALE = 2;

// One worker for all documents, since it could not be fetched again offline.
const worker = PDFWorker.fromPort({ port: new PdfJsWorker() });

async function renderPage(page: PDFPageProxy): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const { items } = await page.getTextContent();
  const canvas = createElement(
    'canvas',
    {
      width: viewport.width,
      height: viewport.height,
      role: 'img',
      ariaLabel: `PDF page ${page.pageNumber}`,
    },
    items.map(item => ('str' in item ? item.str : '')).join(' '),
  );
  const canvasContext = canvas.getContext('2d');
  if (canvasContext === null) {
    throw new Error('The canvas provides no 2d context');
  }
  await page.render({ canvasContext, viewport }).promise;
  return canvas;
}

/** Returns one canvas per page, with the page's text as its fallback content. */
export async function renderPdf(uri: string): Promise<HTMLCanvasElement[]> {
  const pdf = await getDocument({ url: uri, worker }).promise;
  const canvases = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) =>
      pdf.getPage(index + 1).then(renderPage),
    ),
  );
  await pdf.destroy();
  return canvases;
}
