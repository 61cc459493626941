import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from '../files';

jest.mock('expo-document-picker');
jest.mock('expo-sharing');

function pickFileWith(bytes) {
  const asset = { name: 'trades.csv', uri: 'file:///mock/cache/DocumentPicker/1.csv' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  File.prototype.size = bytes.length;
  jest.spyOn(File.prototype, 'bytes').mockResolvedValue(Uint8Array.from(bytes));
  return files.pick();
}

beforeEach(() => jest.clearAllMocks());

test('a cancelled picker returns null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pick()).toBeNull();
});

test("a picked file's name and size are known before it is read", async () => {
  expect(await pickFileWith(Buffer.from('AAPL'))).toMatchObject({ name: 'trades.csv', size: 4 });
  expect(File.prototype.bytes).not.toHaveBeenCalled();
});

test('UTF-8 is decoded without its byte order mark', async () => {
  const file = await pickFileWith(Buffer.from('\ufeffAAPL,5 €'));

  expect(await file.text()).toBe('AAPL,5 €');
});

test('a byte that is invalid in UTF-8 becomes U+FFFD', async () => {
  const file = await pickFileWith(Buffer.from('Nestlé,100', 'latin1'));

  expect(await file.text()).toBe('Nestl\ufffd,100');
});

test('a shared file is written to the cache and passed to the share sheet', async () => {
  const write = jest.spyOn(File.prototype, 'write');
  await files.share({ name: 'trades.csv', mimeType: 'text/csv', text: 'AAPL' });

  const expectedUri = 'file:///mock/cache/exports/trades.csv';
  expect(write).toHaveBeenCalledWith('AAPL');
  expect(write.mock.contexts[0].uri).toBe(expectedUri);
  expect(shareAsync).toHaveBeenCalledWith(expectedUri, { mimeType: 'text/csv', dialogTitle: 'trades.csv' });
});
