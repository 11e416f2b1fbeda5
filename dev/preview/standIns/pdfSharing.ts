import type { PdfDocument } from '@zanat/mobile/src/dependencies';

const FRAME_ID = 'pdf-document';

/** Opens the browser's print dialog, which can save the document as a PDF. */
export async function sharePdf({ html, fileName }: PdfDocument): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();

  const frame = document.createElement('iframe');
  Object.assign(frame, { id: FRAME_ID, title: fileName, srcdoc: html, hidden: true });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}
