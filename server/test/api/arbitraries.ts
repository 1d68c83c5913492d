// Generates changes to a valid request. A change is plain data, so a failure prints it.
import fc from 'fast-check';

import { OPERATIONS, resolveSchema } from './operations.ts';

const WRONG_TYPE_VALUES = [undefined, null, true, 0, 1.5, '', 'text', [], [null], [[]], {}, { $ne: null }];
const NUMBERS = [-1, 0, 0.0001, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324, '1'];
const DATES = [
  ...['1900-01-01', '2199-12-31', '2027-01-12', '2027-01-14', '2027-01-15', '2024-02-29'],
  ...[
    '0000-01-01',
    '1899-12-31',
    '2200-01-01',
    '9999-12-31',
    '2027-02-29',
    '2027-13-01',
    '2027-01',
    'infinity',
  ],
];
const TIMESTAMPS = [
  ...['1900-01-01T00:00:00+23:59', '2199-12-31T23:59:59-23:59', '2027-01-13T12:00:00+16:00'],
  ...[
    '2027-01-13T23:59:59.999999999Z',
    '2027-01-13T23:59:60Z',
    '2027-01-13T12:00:00',
    '0000-01-01T00:00:00Z',
  ],
];
const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00', '\u202e\ufeff', '\u2028', 'a\r\nb', '🐐', '\\', '\\u0000'],
  ...["'; --", '$1 $$ $groupId', ':name ?', '{"a",NULL}', '%s', '__proto__', 'constructor', '00:00', '24:00'],
];
const MALFORMED_IDS = ['', 'null', '1', 'g'.repeat(36), '00000000-0000-0000-0000-000000000000'];
const URL_VALUES = [
  ...[
    '',
    '%',
    '%00',
    '%ff',
    '%ED%A0%80',
    '%2F',
    '%20',
    "'",
    'null',
    '-1',
    '1e9',
    'NaN',
    'e30',
    'a'.repeat(4_000),
  ],
  ...['0000-00', '1900-01', '2199-12', '9999-12', '2027-13', 'a&cursor=b&size=c&before=d&beforeDate=e'],
];
const RAW_BODIES = [
  ...[
    '',
    '{',
    'null',
    '1',
    '"text"',
    '[]',
    '{"a":1,}',
    '{"__proto__":{"id":1}}',
    '{"name":1e999}',
    '\ufeff{}',
  ],
  '['.repeat(20_000) + ']'.repeat(20_000),
];
const HEADERS = [
  ...['text/plain', 'application/json', 'application/json; charset=utf-7', 'application/json; charset=x', ';']
    .concat(['multipart/form-data', 'multipart/form-data; boundary=x', 'application/x-www-form-urlencoded'])
    .map((value) => ['content-type', value]),
  ...['gzip', 'br', 'deflate', 'unknown'].map((value) => ['content-encoding', value]),
  ...['', 'key', '00000000-0000-0000-0000-00000000000g'].map((value) => ['idempotency-key', value]),
  ...['', 'Bearer', 'Bearer ÿ', 'Basic YTpi'].map((value) => ['authorization', value]),
];

const pickFrom = (values) => fc.constantFrom(...values);

function createTextArbitrary({ maxLength = 100 }) {
  const longTexts = ['x'.repeat(maxLength), 'x'.repeat(maxLength + 1), '🐐'.repeat(maxLength)];
  return fc.oneof(
    { weight: 4, arbitrary: pickFrom([...TEXTS, ...longTexts]) },
    fc.string({ unit: 'binary' }),
  );
}

/** Values of the schema's own type, which are the most likely to pass validation and reach the database. */
function createBoundaryArbitrary(schema, knownIds) {
  const types = [schema.type].flat();
  if (schema.enum) return pickFrom([...schema.enum, 'constructor']);
  if (schema.format === 'uuid') {
    const existingIds = { weight: 4, arbitrary: pickFrom(knownIds) };
    return fc.oneof(existingIds, fc.uuid(), pickFrom(MALFORMED_IDS));
  }
  if (schema.format === 'date') return pickFrom(DATES);
  if (schema.format === 'date-time') return pickFrom(TIMESTAMPS);
  if (schema.format === 'binary') return fc.uint8Array().map((bytes) => Buffer.from(bytes));
  if (types.includes('integer') || types.includes('number')) {
    return fc.oneof(pickFrom([schema.minimum, schema.maximum, schema.maximum + 1]), pickFrom(NUMBERS));
  }
  if (types.includes('boolean')) return fc.boolean();
  if (types.includes('array')) {
    return fc.array(createBoundaryArbitrary(resolveSchema(schema.items), knownIds), { maxLength: 3 });
  }
  return types.includes('string') ? createTextArbitrary(schema) : pickFrom(WRONG_TYPE_VALUES);
}

/** Lists every field below `schema`, optional ones too. An array is represented by its first item. */
function listBodyFields(schema, path) {
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return children.flatMap(([key, childSchema]) => {
    const field = { path: [...path, key], schema: resolveSchema(childSchema) };
    return [field, ...listBodyFields(field.schema, field.path)];
  });
}

export function listFields(operationId) {
  const { parameters, bodySchema } = OPERATIONS[operationId];
  return [
    ...parameters.map(({ name, schema, in: location }) => ({
      path: [location === 'path' ? 'params' : 'query', name],
      schema,
    })),
    ...(bodySchema ? listBodyFields(resolveSchema(bodySchema), ['body']) : []),
  ];
}

function createFieldChangeArbitrary({ path, schema }, knownIds) {
  const boundaryValue = createBoundaryArbitrary(schema, knownIds);
  const encodeValue = (value) => encodeURIComponent(String(value).toWellFormed());
  const value =
    path[0] === 'body'
      ? fc.oneof({ weight: 3, arbitrary: boundaryValue }, pickFrom(WRONG_TYPE_VALUES))
      : fc.oneof(boundaryValue.map(encodeValue), pickFrom(URL_VALUES));
  const replacement = fc.record({ path: fc.constant(path), value }, { noNullPrototype: true });
  return schema.items ? fc.oneof(replacement, fc.constant({ path, repeatsItems: true })) : replacement;
}

/** One change, or less often two. `knownIds` are the IDs of existing records, of any table and group. */
export function createFieldChangesArbitrary(operationId, knownIds) {
  const change = fc.oneof(
    ...listFields(operationId).map((field) => createFieldChangeArbitrary(field, knownIds)),
  );
  return fc.oneof({ weight: 3, arbitrary: fc.tuple(change) }, fc.tuple(change, change));
}

/** Returns a copy of `target` with the change applied, creating the parents that the example omits. */
export function applyFieldChange(target, change) {
  if (change.path.length === 0) return change.repeatsItems ? [target, target].flat() : change.value;
  const [key, ...path] = change.path;
  const copy = typeof key === 'number' ? [target].flat() : { ...target };
  copy[key] = applyFieldChange(copy[key], { ...change, path });
  return copy;
}

const percentage = fc.noBias(fc.nat(99));

/** Damage to the bytes or the headers of an encoded request. */
export const corruptionArbitrary = fc.oneof(
  fc.record({ truncateAtPercent: percentage }),
  fc.record({ overwriteAtPercent: percentage, byte: pickFrom([0x00, 0x0a, 0x22, 0x2d, 0x5c, 0xff]) }),
  fc.record({ rawBody: pickFrom(RAW_BODIES) }),
  fc.record({ header: pickFrom(HEADERS) }),
);

export function applyCorruption(request, { truncateAtPercent, overwriteAtPercent, byte, rawBody, header }) {
  if (header) return { ...request, headers: { ...request.headers, [header[0]]: header[1] } };
  // `fetch` cannot send a body with GET.
  if (request.method === 'GET') return { ...request, url: `${request.url}&%=%00&a[b]=%ff` };
  const headers = { 'content-type': 'application/json', ...request.headers };
  if (rawBody !== undefined) return { ...request, headers, body: Buffer.from(rawBody) };
  const body = Buffer.from(request.body ?? '{"id":null}');
  const toOffset = (percent) => Math.floor((body.length * percent) / 100);
  if (byte === undefined) return { ...request, headers, body: body.subarray(0, toOffset(truncateAtPercent)) };
  body[toOffset(overwriteAtPercent)] = byte;
  return { ...request, headers, body };
}
