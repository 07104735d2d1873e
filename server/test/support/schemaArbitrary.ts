import fc from 'fast-check';
import { openApiDocument } from './openApiRoutes.ts';

const edgeValues = [
  null,
  '',
  ' ',
  0,
  -1,
  1.5,
  2 ** 31,
  2 ** 53,
  1e308,
  true,
  [],
  {},
  [null],
  'a\0b',
  '\ud800',
  '%',
  '\\',
  "'",
  '໑໒',
  'x'.repeat(501),
  'ກ'.repeat(10_001),
  '0000-01-01',
  '2027-02-30',
  '9999-12-31',
  '2027-13',
  '0000-00',
  '25:61',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  '00000000-0000-0000-0000-000000000000',
  'WyJhIiwiYiJd',
  'Mars/Olympus',
];

/** Values that fit `schema`, so that a request gets past validation and reaches its operation. */
function createPlausibleArbitrary(schema, knownIds) {
  const createChild = childSchema => createArbitrary(childSchema, knownIds);
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives)
    return fc.oneof(...alternatives.map(option => createPlausibleArbitrary(option, knownIds)));
  if (schema.$ref)
    return createPlausibleArbitrary(
      openApiDocument.components.schemas[schema.$ref.split('/').at(-1)],
      knownIds,
    );
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);

  switch (schema.format ?? schema.type) {
    case 'object': {
      const properties = Object.entries(schema.properties ?? {}).map(([name, property]) => [
        name,
        createChild(property),
      ]);
      return fc.record(Object.fromEntries(properties), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      if (schema.prefixItems) return fc.tuple(...schema.prefixItems.map(createChild));
      return fc.array(createChild(schema.items), { maxLength: 3 });
    case 'uuid':
      return fc.constantFrom(...knownIds);
    case 'date':
      return fc.constantFrom('2027-01-11', '2027-03-01', '1900-01-01', '2199-12-31');
    case 'date-time':
      return fc.constantFrom('2027-01-11T03:00:00Z', '2127-01-11T04:00:00Z');
    case 'integer':
      return fc.integer({ min: schema.minimum ?? -5, max: Math.min(schema.maximum ?? 5, 3000) });
    case 'number':
      return fc.double({
        min: schema.minimum,
        max: schema.maximum,
        noNaN: true,
        noDefaultInfinity: true,
      });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.oneof(
        fc.constantFrom('2027-01', '08:00', 'ກອງປະຊຸມ', 'Asia/Bangkok'),
        fc.string({ unit: 'binary', minLength: 1 }),
      );
  }
}

/** Mostly plausible values, with an edge value in about one position in six. */
export function createArbitrary(schema, knownIds) {
  return fc.oneof(
    { weight: 5, arbitrary: createPlausibleArbitrary(schema, knownIds) },
    { weight: 1, arbitrary: fc.constantFrom(...edgeValues) },
  );
}
