import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import path from 'node:path';

import { createApi } from '../../integration/support/scenario';

/** Has the header and trailer that the server checks. */
export const PDF = Buffer.from(`%PDF-1.4\n${randomBytes(200_000).toString('hex')}\nstartxref\n0\n%%EOF\n`);

function buildForm() {
  const form = new FormData();
  form.set('id', randomUUID());
  form.set('fileName', 'Blood test');
  form.set('kind', 'vet');
  form.set('file', new Blob([PDF]), 'blood-test.pdf');
  return form;
}

export function uploadDocument(server, { owner, animalIds }) {
  const params = { path: { id: animalIds[0] } };
  return createApi(server, owner).POST('/animals/{id}/documents', { params, body: buildForm() });
}

export async function downloadDocument(server, { owner }, id) {
  const options = { params: { path: { id } }, parseAs: 'arrayBuffer' };
  return Buffer.from((await createApi(server, owner).GET('/documents/{id}/file', options)).data);
}

/** Sends the first half of an upload, once the server has started to handle the request. */
export async function startUpload(server, { owner, animalIds }) {
  const encodedForm = new Response(buildForm());
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const request = createRequest(`${server.url}/animals/${animalIds[0]}/documents`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${owner.token}`,
      'Content-Type': encodedForm.headers.get('Content-Type'),
      'Content-Length': body.length,
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');
  const splitIndex = Math.floor(body.length / 2);
  await new Promise((resolve) => request.write(body.subarray(0, splitIndex), resolve));

  return {
    disconnect: () => once(request.destroy(), 'error'),
    async finish() {
      const [response] = await once(request.end(body.subarray(splitIndex)), 'response');
      return response.resume().statusCode;
    },
  };
}

export async function listFilePaths(directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => path.join(parentPath, name));
}
