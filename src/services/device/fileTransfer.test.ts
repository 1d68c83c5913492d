import { File } from 'expo-file-system';

import { expoFileTransfer } from './fileTransfer';

const mockDeleteDirectory = jest.fn();
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create() {}, delete: mockDeleteDirectory })),
  File: Object.assign(
    jest.fn((_directory, name) => ({ uri: name })),
    { downloadFileAsync: jest.fn(async (_url, destination) => destination) },
  ),
}));

const downloadAs = (fileName) =>
  expoFileTransfer.downloadFile({
    url: 'https://api.tendfold.test/file',
    headers: {},
    fileName,
    mimeType: 'application/pdf',
  });

test('characters that are invalid in a file URI are replaced', async () => {
  expect((await downloadAs('Scan [1/2].pdf')).uri).toBe('Scan _1_2_.pdf');
});

test('a long name is cut to 255 bytes and keeps its extension', async () => {
  expect((await downloadAs(`${'я'.repeat(200)}.pdf`)).uri).toBe(`${'я'.repeat(125)}.pdf`);
});

test('a failed download deletes its partial file', async () => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error('Connection lost'));
  await expect(downloadAs('Scan.pdf')).rejects.toThrow('Connection lost');
  expect(mockDeleteDirectory).toHaveBeenCalledTimes(1);
});
