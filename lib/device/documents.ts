import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { allowDismissal } from './dialog-dismissal';
import { deleteModuleCache } from './files';
import type { DocumentService } from './services';

// In points. Only iOS reads `margins`; Android takes them from the document's @page rule.
const LETTER_PAGE = {
  width: 612,
  height: 792,
  margins: { top: 36, right: 36, bottom: 36, left: 36 },
  // Android would otherwise scale the document's text by the phone's font size setting.
  textZoom: 100,
};

/**
 * The receiving app can read a PDF after the share sheet closes, so it is deleted only at the next
 * share or launch.
 */
export async function deleteSharedPdfs(): Promise<void> {
  deleteModuleCache('Print');
}

export const documents: DocumentService = {
  async sharePdf({ html, fileName }) {
    await deleteSharedPdfs();

    const { uri } = await printToFileAsync({ html, ...LETTER_PAGE });
    const file = new File(uri);
    file.rename(fileName.replace(/[^\w.-]+/g, '-'));

    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  printHtml: (html) => allowDismissal(printAsync({ html, ...LETTER_PAGE }), 'ERR_PRINT_INCOMPLETE'),
};
