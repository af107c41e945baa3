import fs from 'node:fs';
import path from 'node:path';
import i18n from '../../src/locales';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');
const areas = Object.keys(i18n.getResourceBundle('en', 'translation'));
const KEY_PATTERN = new RegExp(`'((?:${areas.join('|')})(?:\\.\\w+)+)'`, 'g');

/** A key may exist only with plural or context suffixes, such as `_one`. */
function hasString(key) {
  const parts = key.split('.');
  const name = parts.pop();
  const siblings = i18n.getResource('en', 'translation', parts.join('.')) ?? {};
  return Object.keys(siblings).some(sibling => sibling.split('_')[0] === name);
}

test('every translation key written in the source has a string', () => {
  const keys = fs
    .readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(name => name.endsWith('.js') && name !== 'utils/describeError.js')
    .flatMap(name => [
      ...fs
        .readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8')
        .matchAll(KEY_PATTERN),
    ])
    .map(match => match[1]);

  expect(keys).not.toEqual([]);
  expect(keys.filter(key => !hasString(key))).toEqual([]);
});
