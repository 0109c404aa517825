import fs from 'node:fs';
import path from 'node:path';

const resolveProjectPath = relativePath =>
  path.join(__dirname, '../..', relativePath);

export const readProjectFile = (relativePath, encoding = 'utf8') =>
  fs.readFileSync(resolveProjectPath(relativePath), encoding);

export const hasProjectFile = relativePath =>
  fs.existsSync(resolveProjectPath(relativePath));

export const FONT_FILE_NAMES = fs
  .readdirSync(resolveProjectPath('assets/fonts'))
  .filter(fileName => fileName.endsWith('.ttf'));
