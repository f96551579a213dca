import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Linking, Share } from 'react-native';

import type { SharingService } from '../types';

/** A4 at 72 pixels per inch. The library's default is US Letter. */
const PAGE_SIZE = { width: 595, height: 842 };
const INDIA_CALLING_CODE = '91';
/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const sharing: SharingService = {
  async shareFile({ fileName, mimeType, bytes }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await Sharing.shareAsync(file.uri, { mimeType });
  },

  async sharePdf({ fileName, html }) {
    const { uri } = await Print.printToFileAsync({ html, ...PAGE_SIZE });
    // expo-print gives the file a random name, which the recipient would see.
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf' });
  },

  async printHtml(html) {
    try {
      await Print.printAsync({ html, ...PAGE_SIZE });
    } catch (error) {
      if (!(error instanceof Error && 'code' in error && error.code === PRINT_CANCELLED_CODE)) {
        throw error;
      }
    }
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async openWhatsApp({ phoneNumber, text = '' }) {
    const query = `phone=${INDIA_CALLING_CODE}${phoneNumber}&text=${encodeURIComponent(text)}`;
    try {
      await Linking.openURL(`whatsapp://send?${query}`);
    } catch (error) {
      if (!text) {
        throw error;
      }
      await sharing.shareText(text);
    }
  },
};
