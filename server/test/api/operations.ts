// Sends requests by the operation IDs of openapi.json.
import { readFile } from 'node:fs/promises';

import { serverUrl } from '../testServer.ts';

const document = JSON.parse(await readFile(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Replaces `$ref` and `allOf` at the top level of `schema` with what they stand for. */
export function resolveSchema(schema) {
  if (schema.$ref) return resolveSchema(document.components.schemas[schema.$ref.split('/').at(-1)]);
  if (!schema.allOf) return schema;
  const parts = schema.allOf.map(resolveSchema);
  return { ...parts[0], properties: Object.assign({}, ...parts.map(({ properties }) => properties)) };
}

export const OPERATIONS = Object.fromEntries(
  Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(
      ([method, { operationId, parameters, requestBody, responses }]) => [
        operationId,
        {
          method: method.toUpperCase(),
          path,
          parameters: parameters ?? [],
          bodySchema: requestBody && Object.values(requestBody.content)[0].schema,
          isMultipart: Boolean(requestBody?.content['multipart/form-data']),
          successStatus: Number(Object.keys(responses)[0]),
        },
      ],
    ),
  ),
);

export const OPERATION_IDS = Object.keys(OPERATIONS);

async function encodeMultipartBody(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (Buffer.isBuffer(value)) form.append(name, new Blob([value]), 'upload');
    else if (value !== undefined)
      form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  const encodedForm = new Response(form);
  return {
    headers: { 'content-type': encodedForm.headers.get('content-type') },
    body: Buffer.from(await encodedForm.arrayBuffer()),
  };
}

function encodeJsonBody(body) {
  if (body === undefined) return {};
  return { headers: { 'content-type': 'application/json' }, body: Buffer.from(JSON.stringify(body)) };
}

/** The values of `params` and `query` go into the URL as they are, so a test can send invalid escapes. */
export async function encodeRequest(operationId, { params = {}, query = {}, body }) {
  const { method, path, isMultipart } = OPERATIONS[operationId];
  const pathname = path.replace(/{(\w+)}/g, (_placeholder, name) => params[name]);
  const search = Object.entries(query).map(([name, value]) => `${name}=${value}`);
  const content = isMultipart ? await encodeMultipartBody(body) : encodeJsonBody(body);
  return { method, url: `${pathname}?${search.join('&')}`, ...content };
}

/** Signed out when `caller` has no token. `problem` is the parsed body of an error response. */
export async function sendEncodedRequest(caller, { method, url, headers, body }) {
  const authorization = caller.token && { authorization: `Bearer ${caller.token}` };
  const response = await fetch(serverUrl + url, { method, headers: { ...authorization, ...headers }, body });
  const text = await response.text();
  return { status: response.status, problem: response.ok ? undefined : JSON.parse(text) };
}

export async function sendRequest(caller, operationId, request) {
  return sendEncodedRequest(caller, await encodeRequest(operationId, request));
}
