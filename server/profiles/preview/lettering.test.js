import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { letter } from './lettering.js';
import { drawPreview } from './picture.js';

// As on a bare server: fontconfig is given no folder of fonts.
const folder = mkdtempSync(path.join(tmpdir(), 'no-fonts-'));
process.env.FONTCONFIG_FILE = path.join(folder, 'fonts.conf');
writeFileSync(
  process.env.FONTCONFIG_FILE,
  `<fontconfig><cachedir>${folder}</cachedir></fontconfig>`
);
after(() => rmSync(folder, { recursive: true }));

// A Tangut character, which none of the bundled fonts has.
const UNBUNDLED = '\u{17000}';
const STYLE = { sizes: [60], weight: 'Bold', colour: 'black', width: 900, height: 200 };
const draw = (text, style) => letter(text, { ...STYLE, ...style });
const widthOf = async (text) => (await draw(text)).raw.width;

/** A character that no font has is drawn as a box, whose top and bottom are unbroken lines. */
async function isDrawnAsBox(character) {
  const { input, raw } = await draw(character);
  const { data, info } = await sharp(input, { raw })
    .trim({ background: 'transparent' })
    .toBuffer({ resolveWithObject: true });
  const isLine = (y) =>
    Array.from({ length: info.width }, (_, x) => data[(y * info.width + x) * 4 + 3]).every(Boolean);
  return isLine(0) && isLine(info.height - 1);
}

test('the bundled fonts draw Japanese, Korean, Arabic, Hebrew, Cyrillic and emoji', async () => {
  assert.equal(await isDrawnAsBox(UNBUNDLED), true);
  for (const character of 'あ衣装녕عשЖ🧵')
    assert.equal(await isDrawnAsBox(character), false, character);
});

test('emoji are in colour and joined, and Arabic letters connect', async () => {
  const { input, raw } = await draw('💙');
  const [red, , blue] = (await sharp(input, { raw }).stats()).channels;
  assert.ok(blue.mean > 2 * red.mean);
  assert.ok((await widthOf('👩‍🎤')) < (await widthOf('👩🎤')) * 0.7);
  assert.ok((await widthOf('ببب')) < (await widthOf('ب\u200cب\u200cب')) * 0.8);
});

test('markup is drawn, not obeyed', async () => {
  assert.ok((await widthOf('<b>a</b>')) > 4 * (await widthOf('a')));
  assert.ok((await widthOf('&amp;')) > 2 * (await widthOf('&')));
});

test('any text stays inside its box', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 50 }), async (text) => {
      const layer = await draw(text, { width: 300, height: 80 });
      return !layer || (layer.raw.width <= 300 && layer.raw.height <= 80);
    }),
    { seed: 5, numRuns: 40 }
  ));

test('a name that leaves no ink still gets a picture', async () => {
  for (const displayName of ['\u3164', '\u2800', '\u200b', '\u0301']) {
    const profile = { id: 'a', displayName, username: '___', bio: '', showcase: [] };
    const picture = await drawPreview(profile, { site: 'https://planner.example' });
    assert.equal((await sharp(picture).metadata()).width, 1200);
  }
});
