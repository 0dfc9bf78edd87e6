import fc from 'fast-check';

import { resolveSchema } from './openapi-operations';

const EDGE_CASE_VALUES = [
  ...[undefined, null, true, [], {}, [null], [[]], ['a', 'b'], { toString: 1 }],
  ...[0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, -Number.MAX_VALUE, Number.MIN_VALUE],
  ...['', ' ', '\0', '\ud800', '\u200b', '\r\nBcc: a@example.com', 'x'.repeat(2000)],
  ...['__proto__', 'constructor', "' OR 1=1 --", '../../housewarm.db', '<b>', '%', '(', '\\'],
  ...['NaN', '1e999', '-0', '90,180', '-90,-180', '91,181', '9999999999999999_'],
  ...['0000-01-01', '2027-02-30', '9999-12-31'],
  ...['0000-01-01T00:00:00+23:59', '2027-02-30T00:00:00Z', '9999-12-31T23:59:59-23:59'],
  JSON.parse('{"__proto__":{"isHost":true}}'),
];

const timestampArbitrary = fc
  .date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());

function createStringArbitrary({ format, pattern, minLength, maxLength }) {
  if (format === 'date-time') return timestampArbitrary;
  if (format === 'date') return timestampArbitrary.map((timestamp) => timestamp.slice(0, 10));
  if (format === 'binary') return fc.uint8Array().map((bytes) => Buffer.from(bytes));
  if (format === 'email') return fc.emailAddress();
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.string({ unit: 'binary', minLength, maxLength });
}

function createObjectArbitrary({ properties, required = [] }, knownValues) {
  const fields = Object.entries(properties).map(([name, schema]) => {
    const arbitrary = createValidArbitrary(schema, knownValues);
    if (!knownValues[name]) return [name, arbitrary];
    const knownArbitrary = fc.constantFrom(...knownValues[name]);
    return [name, fc.oneof({ arbitrary: knownArbitrary, weight: 9 }, arbitrary)];
  });
  return fc.record(Object.fromEntries(fields), { requiredKeys: required });
}

/** Generates values that match schema. A property listed in knownValues usually takes one of those. */
export function createValidArbitrary(schemaOrReference, knownValues) {
  const schema = resolveSchema(schemaOrReference);
  const range = { min: schema.minimum, max: schema.maximum };
  if (schema.enum) return fc.constantFrom(...schema.enum);

  const factoriesByType = {
    null: () => fc.constant(null),
    boolean: () => fc.boolean(),
    integer: () => fc.integer(range),
    number: () => fc.double({ ...range, noNaN: true }),
    string: () => createStringArbitrary(schema),
    array: () => fc.array(createValidArbitrary(schema.items, knownValues)),
    object: () => createObjectArbitrary(schema, knownValues),
  };
  return fc.oneof(...[schema.type].flat().map((type) => factoriesByType[type]()));
}

function listLimitViolations({ minimum, maximum, maxLength, maxItems }) {
  return [
    minimum !== undefined && minimum - 1,
    maximum !== undefined && maximum + 1,
    maxLength !== undefined && 'x'.repeat(maxLength + 1),
    maxItems !== undefined && Array(maxItems + 1).fill('x'),
  ];
}

function createMalformedArbitrary(schema) {
  return fc.oneof(
    { arbitrary: fc.constantFrom(...EDGE_CASE_VALUES), weight: 6 },
    fc.constantFrom(...new Set(listLimitViolations(schema))),
    fc.jsonValue({ maxDepth: 2 }),
  );
}

/** Returns one arbitrary per property at any depth, whose values are valid but for that property. */
export function listMalformedArbitraries(objectSchema, knownValues) {
  return Object.entries(objectSchema.properties ?? {}).flatMap(([name, schemaOrReference]) => {
    const schema = resolveSchema(schemaOrReference);
    const validArbitrary = createValidArbitrary(objectSchema, knownValues);
    return [createMalformedArbitrary(schema), ...listMalformedArbitraries(schema, knownValues)].map(
      (arbitrary) =>
        fc.tuple(validArbitrary, arbitrary).map(([valid, value]) => ({ ...valid, [name]: value })),
    );
  });
}
