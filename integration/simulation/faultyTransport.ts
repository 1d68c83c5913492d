import { setTimeout as delay } from 'node:timers/promises';

const FAULT_PROBABILITY = 0.05;
const DUPLICATE_DELAYS_MS = [0, 5, 50, 300];

/** A phone's transport that drops requests, loses responses and duplicates writes, and counts each in `counts`. */
export function createFaultyTransport({ random, counts, duplicates, sendsIdempotencyKey }) {
  return async (request, deliverRequest) => {
    if (!sendsIdempotencyKey) request.headers.delete('Idempotency-Key');
    if (random.isBelow(FAULT_PROBABILITY)) {
      counts.droppedRequests++;
      throw new TypeError('Request dropped');
    }
    if (request.method !== 'GET' && random.isBelow(FAULT_PROBABILITY)) {
      counts.duplicatedRequests++;
      const duplicate = delay(random.pickItem(DUPLICATE_DELAYS_MS))
        .then(() => deliverRequest({ ...request, signal: undefined }))
        .then((response) => response.text());
      duplicates.push(duplicate.catch(() => undefined));
    }
    const response = await deliverRequest(request);
    if (random.isBelow(FAULT_PROBABILITY)) {
      counts.lostResponses++;
      await response.body?.cancel();
      throw new TypeError('Response lost');
    }
    return response;
  };
}
