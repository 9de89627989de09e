import { readdirSync, readFileSync } from 'node:fs';

import { de } from './de';
import { en } from './en';

function flattenTexts(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

const listKeys = (tree) =>
  flattenTexts(tree)
    .map(([key]) => key)
    .sort();
const mapPlaceholders = (tree) =>
  Object.fromEntries(
    flattenTexts(tree).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );

it('has the same keys in both languages', () => {
  expect(listKeys(de)).toEqual(listKeys(en));
});

it('has the same placeholders in both languages', () => {
  expect(mapPlaceholders(de)).toEqual(mapPlaceholders(en));
});

it('has 30 distinct interpretations', () => {
  const texts = flattenTexts({ de: de.interpretations, en: en.interpretations }).map(
    ([, text]) => text,
  );
  expect(new Set(texts).size).toBe(30);
});

it('has no unused key', () => {
  const source = readdirSync('src', { recursive: true })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path) && !path.startsWith('i18n'))
    .map((path) => readFileSync(`src/${path}`, 'utf8'))
    .join('\n');
  // A template literal such as `series.${key}` uses every key that it can produce.
  const templatePatterns = [...source.matchAll(/`(\w+\.(?:[\w.]|\$\{[^}]+\})+)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '\\w+')}$`),
  );
  const unusedKeys = listKeys(en)
    .map((key) => key.replace(/_(one|other)$/, ''))
    .filter(
      (key) =>
        !source.includes(`'${key}'`) && !templatePatterns.some((pattern) => pattern.test(key)),
    );
  expect(unusedKeys).toEqual([]);
});
