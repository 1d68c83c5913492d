import { readData } from './client';
import { NetworkError } from './errors';

const createEmptyCall = (status) => Promise.resolve({ response: new Response(null, { status }) });

test('a 200 response without a body is a network error', async () => {
  await expect(readData(createEmptyCall(200))).rejects.toBeInstanceOf(NetworkError);
});

test('a 204 response succeeds without data', async () => {
  await expect(readData(createEmptyCall(204))).resolves.toBeUndefined();
});
