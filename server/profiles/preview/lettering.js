import { createRequire } from 'node:module';
import escape from 'escape-html';
import sharp from 'sharp';

// Bundled, because a server often has no fonts. Any that it does have fill in other scripts.
const FONT_FILES = [
  'poppins/500Medium/Poppins_500Medium', // Latin, Devanagari
  'poppins/700Bold/Poppins_700Bold',
  'rubik/500Medium/Rubik_500Medium', // Arabic, Hebrew, Cyrillic
  'rubik/700Bold/Rubik_700Bold',
  'kosugi-maru/400Regular/KosugiMaru_400Regular', // Japanese, Greek
  'jua/400Regular/Jua_400Regular', // Korean
  'noto-color-emoji/400Regular/NotoColorEmoji_400Regular',
].map((name) => createRequire(import.meta.url).resolve(`@expo-google-fonts/${name}.ttf`));
const FAMILIES = 'Poppins, Rubik, Kosugi Maru, Jua, Noto Color Emoji';

let fontsLoaded;

// sharp takes one font file for each call, and keeps it for the life of the process.
async function loadFonts() {
  for (const fontfile of FONT_FILES) await sharp({ text: { text: 'a', fontfile } }).toBuffer();
}

async function setText(text, { size, weight, colour, width }) {
  const markup = `<span foreground="${colour}">${escape(text)}</span>`;
  const font = `${FAMILIES}, ${weight} ${size}`;
  const { data, info } = await sharp({
    text: { text: markup, font, width, wrap: 'word-char', rgba: true },
  })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { input: data, raw: { width: info.width, height: info.height, channels: info.channels } };
}

/**
 * Draws text as a layer for sharp, at the first of `sizes` that fits the box. What is still too
 * tall is cut off. Gives null for text that leaves no ink, which libvips refuses to draw.
 */
export async function letter(text, { sizes, width, height, ...style }) {
  if (!/[^\s\p{C}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u.test(text)) return null;
  await (fontsLoaded ??= loadFonts());
  let layer;
  for (const size of sizes) {
    layer = await setText(text, { ...style, size, width });
    if (layer.raw.height <= height && layer.raw.width <= width) return layer;
  }
  const kept = {
    width: Math.min(width, layer.raw.width),
    height: Math.min(height, layer.raw.height),
  };
  const input = await sharp(layer.input, { raw: layer.raw })
    .extract({ left: 0, top: 0, ...kept })
    .toBuffer();
  return { input, raw: { ...layer.raw, ...kept } };
}
