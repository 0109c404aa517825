import fs from 'node:fs';
import path from 'node:path';
import { i18n } from '../../locales/i18n';

const SOURCE_DIRECTORIES = [
  'components',
  'hooks',
  'navigation',
  'screens',
  'services',
  'store',
];
const KEY_PATTERN =
  /\b(?:t|confirm|RuleError|ImportError)\(\s*'(\w+\.[\w.]+)'/g;

function listLiteralKeys(directory) {
  const directoryPath = path.join(__dirname, '../..', directory);
  return fs
    .readdirSync(directoryPath, { recursive: true })
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName =>
      fs.readFileSync(path.join(directoryPath, fileName), 'utf8'),
    )
    .flatMap(source =>
      [...source.matchAll(KEY_PATTERN)].map(match => match[1]),
    );
}

const isTranslated = key =>
  [key, `${key}_other`].some(candidate =>
    i18n.getResource('en', 'translation', candidate),
  );

test('every literal translation key has an English text', () => {
  const keys = SOURCE_DIRECTORIES.flatMap(listLiteralKeys);

  expect(keys).toContain('common.save');
  expect(keys.filter(key => !isTranslated(key))).toEqual([]);
});
