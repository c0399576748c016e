// With no type checker, a mistyped key would show up on screen as "project.sav".
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { globSync } from 'tinyglobby';
import { APP } from './lib/paths.js';

const filesIn = (pattern, ignore) => globSync(pattern, { cwd: APP, ignore, absolute: true });
const read = (file) => readFileSync(file, 'utf8');

function keysOf(texts, key) {
  if (typeof texts === 'string') return [key.replace(/_(zero|one|other)$/, '')];
  return Object.entries(texts).flatMap(([name, inner]) => keysOf(inner, `${key}.${name}`));
}

const localeFiles = filesIn('utils/locales/en/*.json');
const areaOf = (file) => path.basename(file, '.json');
const keys = new Set(localeFiles.flatMap((file) => keysOf(JSON.parse(read(file)), areaOf(file))));

const code = filesIn('**/*.js', ['dist', 'node_modules', 'testing', '**/*.test.js']).map(read);
// A whole key, or the fixed start of one such as `task.status.${status}`.
const KEY = RegExp(`['\`]((?:${localeFiles.map(areaOf).join('|')})\\.[\\w.]*)(['$])`, 'g');
const uses = [...code.join('\n').matchAll(KEY)].map(([, name, end]) => {
  const start = end === '$' ? name : `${name}.`;
  return { name, covers: (key) => key === name || key.startsWith(start) };
});

test('every text that the app asks for exists', () => {
  const missing = uses.filter(({ covers }) => ![...keys].some(covers));
  assert.deepEqual(
    missing.map(({ name }) => name),
    []
  );
});

test('every text is used', () => {
  assert.deepEqual(
    [...keys].filter((key) => !uses.some(({ covers }) => covers(key))),
    []
  );
});
