import type { DocumentService } from '@/lib/device/services';

import type { FakeDevice } from './device';

export function createFakeDocuments(
  device: FakeDevice,
  showHtml?: (html: string) => void,
): DocumentService {
  return {
    async sharePdf(document) {
      device.setState((state) => ({ sharedPdfs: [...state.sharedPdfs, document] }));
      showHtml?.(document.html);
    },

    async printHtml(html) {
      device.setState((state) => ({ printedHtml: [...state.printedHtml, html] }));
      showHtml?.(html);
    },
  };
}
