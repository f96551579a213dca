import type { SharingService } from '@/services/types';

/** Files become downloads, with a PDF as its HTML source. Messages are shown in a dialog. */
export const browserSharing: SharingService = {
  shareFile: async ({ fileName, mimeType, bytes }) =>
    downloadBlob(fileName, new Blob([new Uint8Array(bytes)], { type: mimeType })),
  sharePdf: async ({ fileName, html }) =>
    downloadBlob(`${fileName}.html`, new Blob([html], { type: 'text/html' })),
  printHtml: async (html) => {
    const printWindow = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    printWindow?.addEventListener('load', () => printWindow.print());
  },
  shareText: async (text) => window.alert(text),
  openWhatsApp: async ({ phoneNumber, text = '' }) =>
    window.alert(`WhatsApp ${phoneNumber}\n\n${text}`),
};

function downloadBlob(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
