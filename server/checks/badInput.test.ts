import { API_ERRORS } from '@marketplace/contract/errors';
import { LIMITS } from '@marketplace/contract/limits';
import fc from 'fast-check';
import { writeCursor } from '../core/paging';
import { ACCESS, documentedCalls, newCast, sendCall } from '../testing/access/table';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
let operations;
beforeAll(async () => void (operations = await documentedCalls(market)));

const RUNS = { seed: 243, numRuns: Number(process.env.BAD_INPUT_RUNS ?? 25), endOnFailure: true };

const EDGES = [
  ...[-1, 0, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, -(2 ** 53), 1e308, '1e999', 'NaN', null, true, [], {}, [[]], [null], { a: '\0' }],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '%',
    '%00',
    '\\',
    "'",
    '":*&|!(',
    '../..',
    '__proto__',
    'constructor',
    'é'.repeat(199),
    '😀'.repeat(70),
    'ﷺ'.repeat(60),
  ],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2999-12-31T23:59:59-23:59', '2027-02-30T00:00:00Z'],
];
const edge = fc.constantFrom(...EDGES);
const anyValue = fc.oneof({ arbitrary: edge, weight: 5 }, fc.fullUnicodeString(), fc.integer(), fc.jsonValue({ maxDepth: 2 }));
const anyCursor = fc.array(fc.oneof(edge, fc.nat(2), fc.constant('abc')), { minLength: 1, maxLength: 5 }).map(writeCursor);

const shapesOf = schema => (schema.anyOf ?? schema.oneOf)?.flatMap(shapesOf) ?? [schema];

/** Every place in a body where a value goes, with the types that it takes. A list's places are those of the example's first item. */
function placesIn(schema, example, path) {
  const shapes = shapesOf(schema);
  const inside = shapes.flatMap(({ properties = {}, items }) => [
    ...(example ? Object.entries(properties).flatMap(([name, inner]) => placesIn(inner, example[name], [...path, name])) : []),
    ...(items && example?.length ? placesIn(items, example[0], [...path, 0]) : []),
  ]);
  return [{ path, types: shapes.flatMap(shape => shape.type) }, ...inside];
}

function placesOf({ parameters = [], requestBody }, example) {
  const body = requestBody?.content['application/json']?.schema;
  const named = where => parameters.filter(parameter => parameter.in === where);
  return [
    ...named('path').map((_, index) => ({ path: ['params', index], types: ['string'] })),
    ...named('query').map(({ name, schema }) => ({ path: ['query', name], types: shapesOf(schema).flatMap(shape => shape.type) })),
    ...(body ? placesIn(body, example.body ?? {}, ['body']) : []),
  ];
}

const withValue = (whole, [step, ...rest], value) =>
  step === undefined
    ? value
    : Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, { [step]: withValue(whole?.[step], rest, value) });

/** What can never be right in that place. */
function certainlyWrong(call, { path, types }) {
  const isNumber = types.includes('integer') || types.includes('number');
  if (path[1] === 'cursor') return ['%%%', writeCursor(['\0']), writeCursor([1e30, 'abc']), 'x'.repeat(401)];
  // Text that is no token means only that its sender is signed out.
  if (path[1] === 'refreshToken') return [['a list'], 1e30, 'x'.repeat(5000)];
  if (path[0] !== 'body') return isNumber ? ['1e30', 'abc', '\0'] : ['a\0b', 'x'.repeat(5000)];
  const tooLong = call === 'POST /suggestions/listing' ? LIMITS.postMax + 1 : 5000;
  return [types.includes('array') ? 'a list' : [['a list']], 1e30, 'a\0b', 'x'.repeat(tooLong)];
}

test.each(Object.keys(ACCESS))('%s names what is wrong with bad input, and never fails on it', async call => {
  const [rule, scene] = ACCESS[call];
  const { people, things } = await newCast(market);
  const person = rule.owner === 403 ? people.moderator : people.owner;
  const example = await scene(things);
  const places = placesOf(operations[call], example);

  async function sendWith(path, value) {
    // A URL carries only text, and only whole characters.
    const text = () => (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
    const { status, body } = await sendCall(person, call, withValue(example, path, path[0] === 'body' ? value : text()));
    const where = `${path.join('.')} = ${JSON.stringify(value).slice(0, 80)}`;
    expect({ where, failed: status >= 500 }).toEqual({ where, failed: false });
    if (status >= 400) expect({ where, status }).toEqual({ where, status: API_ERRORS[body.code]?.[0] });
    return { where, status, body };
  }

  for (const place of places) {
    for (const value of certainlyWrong(call, place)) {
      const { where, status, body } = await sendWith(place.path, value);
      const [part, field] = place.path;
      const named = part === 'params' || !field ? status >= 400 : status === 422 && body.message.includes(field);
      expect(named || `${where} gave ${status} ${body.message}`).toBe(true);
    }
  }

  if (!call.startsWith('GET') && !(example.body instanceof FormData)) {
    expect((await sendWith(['body'], { padding: 'x'.repeat(LIMITS.bodyBytes) })).body.code).toBe('too_large');
  }

  // Last, because some of these are valid, and change the scene.
  const inPlace = ({ path }) => fc.tuple(fc.constant(path), path[1] === 'cursor' ? anyCursor : anyValue);
  if (places.length) {
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...places).chain(inPlace), async ([path, value]) => void (await sendWith(path, value))),
      RUNS
    );
  }
});

test.each([
  ['JSON cut short', 'application/json', '{"name":', 'malformed'],
  ['a poisoned prototype', 'application/json', '{"__proto__":{"role":"moderator"}}', 'malformed'],
  ['bytes that are not text', 'application/json', Buffer.from([0xff, 0xfe, 0]), 'malformed'],
  ['deep nesting', 'application/json', `{"title":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 'invalid'],
  ['another format', 'application/xml', '<name/>', 'malformed'],
])('a body of %s is refused', async (_, type, body, code) => {
  const headers = { authorization: `Bearer ${(await market.seller()).accessToken}`, 'content-type': type, 'idempotency-key': 'key' };
  expect(await (await fetch(`${market.url}/listings`, { method: 'POST', headers, body })).json()).toMatchObject({ code });
});

test.each([
  ['no boundary', 'multipart/form-data', 'picture'],
  ['no parts', 'multipart/form-data; boundary=b', 'picture'],
  [
    'a part cut short',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\npict',
  ],
  ['a broken part header', 'multipart/form-data; boundary=b', '--b\r\n\0\0\r\n\r\npicture\r\n--b--'],
])('an upload with %s is refused', async (_, type, body) => {
  const headers = { authorization: `Bearer ${(await market.buyer()).accessToken}`, 'content-type': type };
  expect([400, 415, 422]).toContain((await fetch(`${market.url}/media`, { method: 'POST', headers, body })).status);
});
