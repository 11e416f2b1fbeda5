import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PdfDocument } from '../dependencies';
import { openSharedDirectory } from './shareSheet';

const A4_SIZE_PT = { width: 595, height: 842 };

export async function sharePdf({ html, fileName, marginPt }: PdfDocument): Promise<void> {
  const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
  const { uri } = await printToFileAsync({ html, margins, ...A4_SIZE_PT });

  // The recipient sees the file's name, and expo-print generates a random one.
  const namedFile = new File(openSharedDirectory(), fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
