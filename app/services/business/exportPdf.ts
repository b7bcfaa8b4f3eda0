import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { keepPdf } from '../../repositories/pdfFiles';

// In points. Only iOS reads the margins: Android takes them from the page's own @page rule.
const A4 = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

export const EXPORT_WAY: 'share' | 'print' = 'share';

/** Makes the PDF on the device and opens the share sheet. */
export async function exportPdf(html: string, name: string): Promise<void> {
  // Expo Go may neither read nor move the printed file, which lies outside the folders that it gives to a project.
  const { base64 } = await printToFileAsync({ html, ...A4, base64: true });
  if (!base64) throw new Error('The PDF is empty');
  await shareAsync(keepPdf(base64, name), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}
