import { TextDecoder } from '@exodus/bytes/encoding.js';

// Expo's TextDecoder knows only UTF-8, and reading a spreadsheet needs the standard's whole set.
globalThis.TextDecoder = TextDecoder;
