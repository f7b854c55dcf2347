const message =
  'Hermes lacks this on at least one platform, although tsc, Jest and Chromium accept it.';

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'supportedValuesOf'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  globalThis: ['crypto'],
};

const MISSING_METHODS = ['toSorted', 'throwIfAborted', 'formatToParts'];

const ITERATOR_HELPER_SELECTOR = [
  'MemberExpression',
  '[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]',
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]',
  '[object.callee.object.name!="Object"]',
].join('');

/** Options for the `no-restricted-globals`, `-properties` and `-syntax` rules. */
exports.hermesRestrictions = {
  globals: ['crypto', 'Iterator', 'Buffer'].map((name) => ({ name, message })),
  properties: [
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
    ...MISSING_METHODS.map((property) => ({ property, message })),
  ],
  syntax: [
    ITERATOR_HELPER_SELECTOR,
    'Property[key.name="signDisplay"]',
    'Property[key.name="notation"][value.value="compact"]',
  ].map((selector) => ({ selector, message })),
};
