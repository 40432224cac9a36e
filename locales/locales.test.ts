import { resources } from '.';

/** Returns each key with its sorted placeholders. Plural forms of one key collapse into its `_other` form. */
function describeMessages(messages, prefix = '') {
  return Object.entries(messages)
    .filter(([key]) => !/_(zero|one|many)$/.test(key))
    .flatMap(([key, value]) => {
      if (typeof value !== 'string') return describeMessages(value, `${prefix}${key}.`);
      const placeholders = [...value.matchAll(/{{(\w+)/g)].map((match) => match[1]);
      return `${prefix}${key} ${[...new Set(placeholders)].sort()}`;
    })
    .sort();
}

function listKeys(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? `${prefix}${key}` : listKeys(value, `${prefix}${key}.`),
  );
}

describe.each(['es', 'fr', 'de'])('%s', (language) => {
  test('has the keys and placeholders of English', () => {
    expect(describeMessages(resources[language])).toEqual(describeMessages(resources.en));
  });

  test('has every plural form of English', () => {
    expect(listKeys(resources[language])).toEqual(expect.arrayContaining(listKeys(resources.en)));
  });

  test.each(['permissionPrompts', 'widgetPicker'])('translates every native text in %s', (fileName) => {
    const getKeys = (code) => Object.keys(jest.requireActual(`./${code}/${fileName}.json`));

    expect(getKeys(language)).toEqual(getKeys('en'));
  });
});
