import { readdirSync, readFileSync } from 'node:fs';
import openApiDocument from '../server/openapi.json';
import { createI18n, languages } from '../src/i18n';

const i18n = createI18n('en');

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${name}`, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

/** Maps each key to its sorted placeholders. Only English has singular forms. */
function listPlaceholders(language) {
  const messages = flattenMessages(i18n.getResourceBundle(language, 'translation')).filter(
    ([key]) => !key.endsWith('_one'),
  );
  return Object.fromEntries(
    messages.map(([key, text]) => [key, [...new Set(text.match(/\{\{\w+\}\}/g))].sort()]),
  );
}

it.each(languages.filter(language => language !== 'en'))(
  'gives %s the keys and placeholders of English',
  language => {
    expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
  },
);

it('has a sentence for every error code of the server', () => {
  const codes = openApiDocument.components.schemas.ErrorCode.enum;

  expect(codes.filter(code => !i18n.exists(`errors.${code}`))).toEqual([]);
});

it('has no key that the source does not use', () => {
  const source = readdirSync('src', { recursive: true })
    .filter(path => /\.tsx?$/.test(path))
    .map(path => readFileSync(`src/${path}`, 'utf8'))
    .join('\n');
  // A key built as `area.${name}` is used if the source also holds its last part.
  const dynamicPrefixes = [...source.matchAll(/`([a-zA-Z][\w.]*\.)\$\{/g)].map(match => match[1]);
  const isUsed = key =>
    source.includes(`'${key}'`) ||
    (dynamicPrefixes.some(prefix => key.startsWith(prefix)) &&
      new RegExp(`\\b${key.split('.').at(-1)}\\b`).test(source));

  const keys = Object.keys(listPlaceholders('en')).map(key => key.replace(/_other$/, ''));

  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});
