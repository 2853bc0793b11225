const lacks = (instead) => `Hermes, the phones' engine, lacks this. ${instead}`;
const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';

/** Rules against what a browser or Node would run and a phone would not. */
export const hermesRules = {
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: lacks('Sort a copy.') },
    { property: 'throwIfAborted', message: lacks('Check `signal.aborted`.') },
    { object: 'Object', property: 'groupBy', message: lacks('Fill a Map.') },
    { object: 'Map', property: 'groupBy', message: lacks('Fill a Map.') },
    { object: 'Array', property: 'fromAsync', message: lacks('Use `for await`.') },
    { object: 'Intl', property: 'Segmenter', message: lacks('Use `lib/words`.') },
    { object: 'Intl', property: 'PluralRules', message: lacks("Use i18next's `count`.") },
    { object: 'Intl', property: 'RelativeTimeFormat', message: lacks('Use a translated string.') },
    { object: 'Intl', property: 'ListFormat', message: lacks('Use a translated string.') },
    { object: 'Intl', property: 'DisplayNames', message: lacks('Use a translated string.') },
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: lacks('Use the `u` flag.') },
    {
      selector: 'NewExpression[callee.name="RegExp"][arguments.1.value=/v/]',
      message: lacks('Use the `u` flag.'),
    },
    {
      selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object:matches([callee.property.name=/^(keys|values|entries)$/][arguments.length=0], [callee.property.name="matchAll"])`,
      message: lacks('Spread the iterator into an array first.'),
    },
  ],
  'no-restricted-globals': [
    'error',
    { name: 'Buffer', message: lacks('Use Uint8Array.') },
    { name: 'Iterator', message: lacks('Use an array.') },
    { name: 'crypto', message: lacks('Use expo-crypto.') },
  ],
};
