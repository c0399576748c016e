import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { Linter } from 'eslint';
import { browserGlobals, hermesProperties, hermesSyntax } from './phone.js';

const rules = {
  'no-restricted-globals': ['error', ...browserGlobals],
  'no-restricted-properties': ['error', ...hermesProperties],
  'no-restricted-syntax': ['error', ...hermesSyntax],
};
const complaints = (code) => new Linter().verify(code, { rules }).map(({ message }) => message);

describe('the lint rules for phones', () => {
  it('refuse what only Node and browsers have', () => {
    for (const code of [
      'tasks.toSorted()',
      'byId.values().map(titleOf)',
      'text.matchAll(price).toArray()',
      'RegExp.escape(word)',
      'signal.throwIfAborted()',
      'new Intl.NumberFormat(locale, { signDisplay: "always" })',
      'Buffer.from(text)',
    ]) {
      assert.match(complaints(code).join(), /lacks|no such global/, code);
    }
  });

  it('accept the same work done on arrays', () => {
    assert.deepEqual(complaints('[...byId.values()].map(titleOf); Object.keys(byId).map(f)'), []);
  });
});
