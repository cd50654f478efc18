import fc from 'fast-check';
import { z } from 'zod';

// prettier-ignore
const TEXTS = [
  '1', '2', '3', '84', '11', '11680', '1168010600', '99999', '2025-03', '2025-03-10', '2025-Q1', '가온', 'a@example.com', 'true',
  '', ' ', '0', '-1', '0.5', '37.5', '127', '180', '-90', '500', '32768', '2147483647', '2147483648', '9'.repeat(30),
  '1e308', '1e-320', 'NaN', 'Infinity', '0x10', '١٢', '1900-01', '2099-12', '2025-13', '0000-01-01', '1900-01-01',
  '2099-12-31', '2025-02-30', '2025-03-10T00:00:00Z', '0000-01-01T00:00:00Z', '1.1', '1_1', '1-1', '9999999999999999.9999999999',
  'a\0b', '\0', 'a\ud800b', '\udc00\udc00', '🏠🏠', 'ㄱㅇ', '아파트', '()', '%_', '\\\\', "';--", '"]}', '(?<', '\r\nX: y',
  '__proto__', 'constructor', 'null', '가'.repeat(90), 'x'.repeat(3000),
];
const NUMBERS = [
  1,
  2,
  84.97,
  90_000,
  0,
  -1,
  0.001,
  1e-320,
  32_768,
  -32_769,
  1e8,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53,
  1e308,
];
const JSON_VALUES = [
  ...TEXTS,
  ...NUMBERS,
  true,
  false,
  null,
  [],
  {},
  ['0'],
  ['2147483648'],
  [[null]],
  { a: {} },
];
const BROKEN_BODIES = [
  '',
  '{',
  '{"a":',
  'null',
  '[]',
  '"a"',
  '{"__proto__":1}',
  '['.repeat(30_000),
  ' '.repeat(100_000),
];
const BROKEN_ESCAPES = ['%', '%ff', '%ED%A0%80', '%c0%80', '..%2f'];
const MEDIA_TYPES = ['text/plain', 'application/json; charset=utf-7', 'application/json; charset=x', ';'];

const mostly = (usual, odd) => fc.oneof({ arbitrary: usual, weight: 3 }, odd);

/** Values that each field lets through, so that they reach the handler, and now and then one field of anything. */
function fieldsOf(schema, values, anything, ids) {
  const fields = Object.entries(schema?.shape ?? {});
  if (fields.length === 0) return fc.constant({});
  const admitted = fields.map(([name, field]) => {
    const named = z.toJSONSchema(field, { io: 'input', unrepresentable: 'any' }).enum ?? [];
    const passing = [...values, ...named].filter((value) => field.safeParse(value).success);
    const odd = fc.constantFrom(...(passing.length > 0 ? passing : values));
    const given = /(^id|Id)$/.test(name) ? mostly(fc.constantFrom(...ids), odd) : odd;
    return [name, field.safeParse(undefined).success ? fc.option(given, { nil: undefined, freq: 2 }) : given];
  });
  const spoiled = fc.dictionary(fc.constantFrom(...fields.map(([name]) => name)), anything, {
    minKeys: 1,
    maxKeys: 1,
  });
  return fc
    .tuple(fc.record(Object.fromEntries(admitted)), mostly(fc.constant({}), spoiled))
    .map(([all, spoilt]) => ({ ...withOrderedRanges(all), ...spoilt }));
}

/** Without this, a request with many ranges would hardly ever pass. */
function withOrderedRanges(fields) {
  const upperOf = (name) =>
    ({ west: 'east', south: 'north', from: 'to' })[name] ?? name.replace(/^min/, 'max');
  const ordered = { ...fields };
  for (const [name, low] of Object.entries(fields)) {
    const high = fields[upperOf(name)];
    if (name === 'from' ? low > high : Number(low) > Number(high))
      Object.assign(ordered, { [name]: high, [upperOf(name)]: low });
  }
  return ordered;
}

const escaped = (text) => (BROKEN_ESCAPES.includes(text) ? text : encodeURIComponent(text.toWellFormed()));
const QUERY_STYLES = [
  (name, value) => `${name}=${value}&${name}=${value}`,
  (name, value) => `${name}[a][]=${value}`,
];

/** Gives `[path, body, mediaType]`. `ids` are of records that exist. */
export function oddRequestsTo(endpoint, ids) {
  const anyText = fc.oneof(fc.constantFrom(...TEXTS, ...BROKEN_ESCAPES), fc.string({ unit: 'binary' }));
  const anyJson = fc.oneof(fc.constantFrom(...JSON_VALUES), fc.jsonValue());
  const json = fieldsOf(endpoint.body, JSON_VALUES, anyJson, ids).map((body) => JSON.stringify(body));
  return fc
    .record({
      params: fieldsOf(endpoint.params, TEXTS, anyText, ids),
      query: fieldsOf(endpoint.query, TEXTS, anyText, ids),
      style: mostly(
        fc.constant((name, value) => `${name}=${value}`),
        fc.constantFrom(...QUERY_STYLES),
      ),
      body: mostly(json, fc.oneof(fc.constantFrom(...BROKEN_BODIES), fc.uint8Array())),
      mediaType: fc.oneof(
        { arbitrary: fc.constant('application/json'), weight: 9 },
        fc.constantFrom(...MEDIA_TYPES),
      ),
    })
    .map(({ params, query, style, body, mediaType }) => {
      const path = endpoint.path.replace(/:(\w+)/g, (_, name) => escaped(params[name]));
      const pairs = Object.entries(query).flatMap(([name, value]) =>
        value === undefined ? [] : style(name, escaped(value)),
      );
      return [`${path}?${pairs.join('&')}`, endpoint.method === 'get' ? undefined : body, mediaType];
    });
}
