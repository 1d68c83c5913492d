import { NetworkError } from './errors';
import { downloadFromApi } from './transfers';

const DEVICE_ERROR = new Error('Unable to download a file');

function failDownload(fetch, signal?) {
  const fileTransfer = { downloadFile: () => Promise.reject(DEVICE_ERROR) };
  const request = { path: '/documents/1/file', fileName: 'Scan.pdf', mimeType: 'application/pdf', signal };
  return downloadFromApi(fileTransfer, { baseUrl: 'https://api.tendfold.test', fetch }, request);
}

test("a refused download rejects with the server's problem code", async () => {
  const fetch = async () => ({ ok: false, json: async () => ({ status: 403, code: 'not_a_member' }) });
  await expect(failDownload(fetch)).rejects.toMatchObject({ code: 'not_a_member' });
});

test('a download from an unreachable server rejects with NetworkError', async () => {
  const fetch = () => Promise.reject(new TypeError('Network request failed'));
  await expect(failDownload(fetch)).rejects.toBeInstanceOf(NetworkError);
});

test("a download that the server accepts rejects with the device's error", async () => {
  await expect(failDownload(async () => ({ ok: true }))).rejects.toBe(DEVICE_ERROR);
});

test('a cancelled download makes no further request', async () => {
  const fetch = jest.fn();
  await failDownload(fetch, { aborted: true }).catch(() => undefined);
  expect(fetch).not.toHaveBeenCalled();
});
