import type { FileTransfer, LocalFile, UploadRequest } from '@/services/device/fileTransfer';

import type { ApiConnection } from './client';
import { getAuthorizationHeaders } from './client';
import { NetworkError, toRequestError } from './errors';

const DIAGNOSIS_TIMEOUT_MS = 5_000;

type ApiUpload = Omit<UploadRequest, 'url' | 'headers'> & { path: string; idempotencyKey?: string };
type ApiDownload = { path: string; fileName: string; mimeType: string; signal?: AbortSignal };

/** Posts a multipart body to `path`. `Result` is the route's generated response type. */
export async function uploadToApi<Result>(
  fileTransfer: FileTransfer,
  connection: ApiConnection,
  { path, idempotencyKey, ...request }: ApiUpload,
): Promise<Result> {
  const headers = getAuthorizationHeaders(connection);
  if (idempotencyKey) headers['Idempotency-Key'] = idempotencyKey;
  const { status, body } = await fileTransfer
    .uploadFile({ ...request, url: connection.baseUrl + path, headers })
    .then((response) => ({ status: response.status, body: JSON.parse(response.body) as unknown }))
    .catch((cause: unknown) => {
      throw new NetworkError(cause);
    });
  if (status >= 300) throw toRequestError(body);
  return body as Result;
}

/**
 * A failed native download has no response body, so this repeats the request to read the problem document.
 * Returns null when the server accepts the request, and does not download the file.
 */
async function findRequestError(connection: ApiConnection, url: string): Promise<Error | null> {
  const controller = new AbortController();
  const signal = AbortSignal.any([controller.signal, AbortSignal.timeout(DIAGNOSIS_TIMEOUT_MS)]);
  try {
    const response = await (connection.fetch ?? fetch)(url, {
      headers: getAuthorizationHeaders(connection),
      signal,
    });
    return response.ok ? null : toRequestError(await response.json());
  } catch (cause) {
    return new NetworkError(cause);
  } finally {
    controller.abort();
  }
}

/** Rejects with `ApiError` or `NetworkError`, or with the device's error for a local cause such as a full disk. */
export async function downloadFromApi(
  fileTransfer: FileTransfer,
  connection: ApiConnection,
  { path, ...request }: ApiDownload,
): Promise<LocalFile> {
  const url = connection.baseUrl + path;
  try {
    return await fileTransfer.downloadFile({ ...request, url, headers: getAuthorizationHeaders(connection) });
  } catch (error) {
    if (request.signal?.aborted) throw error;
    throw (await findRequestError(connection, url)) ?? error;
  }
}
