import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@carnation/contract';
import { describe, expect, it } from 'vitest';
import { compareTexts, flattenTexts } from './compareTexts';
import { findUnusedKeys } from './findUnusedKeys';

const APP_TEXT_DIRECTORY = 'src/i18n/locales';
const TEXT_DIRECTORIES = [
  APP_TEXT_DIRECTORY,
  'contract/src/legalTexts',
  'contract/src/rightsTexts',
  'server/src/mail/locales',
  'server/src/modules/articles/guides',
  'server/src/modules/challenge/texts',
];

async function loadTexts(directory: string, language: string) {
  return flattenTexts((await import(path.resolve(directory, language)))[language]);
}

describe.each(LANGUAGES.filter(language => language !== 'en'))('language %s', language => {
  it.each(TEXT_DIRECTORIES)(
    'has the keys, plural forms and markup of English in %s',
    async directory => {
      const source = await loadTexts(directory, 'en');
      const translation = await loadTexts(directory, language);
      expect(compareTexts(source, translation, language)).toEqual([]);
      const identicalKeys = [...source.keys()].filter(
        key => source.get(key) === translation.get(key),
      );
      expect(identicalKeys.length, 'texts identical to English').toBeLessThan(source.size / 10);
    },
  );
});

it('uses every key of the app texts', async () => {
  const fileNames = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .map(fileName => path.join('src', fileName))
    .filter(
      fileName => /(?<!\.test)\.tsx?$/.test(fileName) && !fileName.startsWith(APP_TEXT_DIRECTORY),
    );
  const sourceTexts = Object.fromEntries(
    fileNames.map(fileName => [fileName, readFileSync(fileName, 'utf8')]),
  );
  const keys = [...(await loadTexts(APP_TEXT_DIRECTORY, 'en')).keys()];
  expect(findUnusedKeys(keys, sourceTexts)).toEqual([]);
});

it('reports a key that no literal, template or keyPrefix refers to', () => {
  const keys = ['a.plain', 'a.count_one', 'a.kinds.x', 'a.kinds.x.y', 'b.title', 'c.title'];
  const sourceTexts = {
    'a.ts': "t('a.plain'); t('a.count', { count }); t(`a.kinds.${kind}`);",
    'b.ts': "useTranslation('translation', { keyPrefix: 'b' }).t('title');",
  };
  expect(findUnusedKeys(keys, sourceTexts)).toEqual(['a.kinds.x.y', 'c.title']);
});

it('reports extra keys, missing plural forms and differing markup', () => {
  const source = { title: '<em>{{name}}</em>', day_one: 'a day', day_other: '{{count}} days' };
  const translation = {
    title: '{{name}}',
    day_one: 'un jour',
    day_other: '{{count}} jours',
    x: 'x',
  };
  expect(compareTexts(flattenTexts(source), flattenTexts(translation), 'fr').sort()).toEqual([
    'extra key x',
    'markup of day_one must be "{{count}}", received ""',
    'markup of title must be "</em> <em> {{name}}", received "{{name}}"',
    'missing key day_many: {{count}} days',
  ]);
});
