import type { PDFDocumentProxy } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

import type { ImageSize } from '../imageSize';

/** Loads PDF.js on first use. The legacy build also supports older Safari releases. */
export async function openPdf(uri: string): Promise<PDFDocumentProxy> {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const data = await (await fetch(uri)).arrayBuffer();
  return getDocument({ data, isEvalSupported: false }).promise;
}

/** Returns a new canvas with the page fitted into `bounds`, at the screen's pixel density. */
export async function renderPage(pdf: PDFDocumentProxy, pageNumber: number, bounds: ImageSize) {
  const page = await pdf.getPage(pageNumber);
  const pageSize = page.getViewport({ scale: 1 });
  const scale = Math.min(bounds.width / pageSize.width, bounds.height / pageSize.height);
  const viewport = page.getViewport({ scale: scale * window.devicePixelRatio });

  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.width = `${pageSize.width * scale}px`;
  const canvasContext = canvas.getContext('2d');
  if (canvasContext === null) {
    throw new Error('The 2D canvas context is unavailable');
  }
  await page.render({ canvasContext, viewport }).promise;

  const { items } = await page.getTextContent();
  canvas.role = 'img';
  canvas.ariaLabel = items.map(item => ('str' in item ? item.str : '')).join(' ');
  return canvas;
}
