const message = 'Hermes, the phone’s JavaScript engine, lacks this API.';

const MISSING_METHODS = [
  'toSorted',
  'formatRange',
  'formatRangeToParts',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
  'symmetricDifference',
];

const MISSING_STATIC_MEMBERS = {
  Object: ['groupBy'],
  Map: ['groupBy'],
  Promise: ['withResolvers'],
  Intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
};

const MISSING_CALL_SELECTORS = [
  // zod has functions with the same names as these Set methods.
  'CallExpression[callee.property.name=/^(union|intersection|difference)$/][callee.object.name!="z"]',
  'Property[key.name="notation"][value.value="compact"]',
  // Only DateTimeFormat has formatToParts on iOS. A variable that holds one has date or time in its name.
  'MemberExpression[property.name="formatToParts"]:not([object.callee.property.name="DateTimeFormat"], [object.name=/date|time/i])',
];

/** Rules for code that runs on the phone: the app, and src/shared, which the app imports. */
export const HERMES_RULES = {
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({ property, message })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    ...MISSING_CALL_SELECTORS.map((selector) => ({ selector, message })),
  ],
};
