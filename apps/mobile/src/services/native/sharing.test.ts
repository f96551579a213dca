import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Linking, Share } from 'react-native';

import { sharing } from './sharing';

const mockContentByUri = new Map<string, unknown>();

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    create() {
      mockContentByUri.set(this.uri, '');
    }
    write(content: unknown) {
      mockContentByUri.set(this.uri, content);
    }
    async move(destination: { uri: string }) {
      mockContentByUri.set(destination.uri, mockContentByUri.get(this.uri));
    }
  },
}));

const phoneNumber = '9000000001';

it('shares bytes as a named file', async () => {
  const bytes = new Uint8Array([1, 2]);

  await sharing.shareFile({ fileName: 'Dues.xlsx', mimeType: 'application/zip', bytes });

  expect(mockContentByUri.get('file:///cache/Dues.xlsx')).toBe(bytes);
  expect(Sharing.shareAsync).toHaveBeenLastCalledWith('file:///cache/Dues.xlsx', {
    mimeType: 'application/zip',
  });
});

it('shares a PDF under the given file name', async () => {
  mockContentByUri.set('file:///print/1.pdf', '%PDF');
  jest
    .mocked(Print.printToFileAsync)
    .mockResolvedValue({ uri: 'file:///print/1.pdf', numberOfPages: 1 });

  await sharing.sharePdf({ fileName: 'Receipt-7.pdf', html: '<p>Receipt</p>' });

  expect(mockContentByUri.get('file:///cache/Receipt-7.pdf')).toBe('%PDF');
  expect(Sharing.shareAsync).toHaveBeenLastCalledWith('file:///cache/Receipt-7.pdf', {
    mimeType: 'application/pdf',
  });
});

it('resolves when the user closes the print dialog', async () => {
  const cancellation = Object.assign(new Error('Incomplete'), { code: 'ERR_PRINT_INCOMPLETE' });
  jest.mocked(Print.printAsync).mockRejectedValue(cancellation);

  await expect(sharing.printHtml('<p>Receipt</p>')).resolves.toBeUndefined();
});

it('rejects when printing fails', async () => {
  jest.mocked(Print.printAsync).mockRejectedValue(new Error('No print service'));

  await expect(sharing.printHtml('<p>Receipt</p>')).rejects.toThrow('No print service');
});

it('encodes the text in the WhatsApp link', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

  await sharing.openWhatsApp({ phoneNumber, text: 'A & B =1+1' });

  expect(openUrl).toHaveBeenLastCalledWith(
    'whatsapp://send?phone=919000000001&text=A%20%26%20B%20%3D1%2B1',
  );
});

it('falls back to the share sheet without WhatsApp', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler'));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.openWhatsApp({ phoneNumber, text: 'Hello' });

  expect(share).toHaveBeenLastCalledWith({ message: 'Hello' });
});

it('rejects without WhatsApp when there is no text to share', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler'));

  await expect(sharing.openWhatsApp({ phoneNumber })).rejects.toThrow('No handler');
});
