// No i, l, o or u, so that a link copied from a printed card cannot be misread.
export const SLUG_ALPHABET = '0123456789abcdefghjkmnpqrstvwxyz';
// 50 bits: too many to guess, and few enough to keep the QR code's modules large.
export const SLUG_LENGTH = 10;
export const SLUG_PATTERN = new RegExp(`^[${SLUG_ALPHABET}]{${SLUG_LENGTH}}$`);

// What the largest QR code holds.
const MAX_TEXT_LENGTH = 7089;
const PROFILE_ADDRESS = /^(?:https?:\/\/)?([^/?#]+)\/(?:app\/)?u\/([0-9a-z]+)\/?(?:[?#].*)?$/;
// Japanese puts no space around a link, and neither does "Find me:https://…" or an emoji.
const BETWEEN_WORDS = /[^!-~]+|:(?=https?:)/;
const WRAPPING = /^[<("']+|[>)"'.,!]+$/g;

export const profilePath = (shareSlug) => `/u/${shareSlug}`;
export const profileLink = (publicUrl, shareSlug) =>
  new URL(profilePath(shareSlug), publicUrl).href;

/** A link as people read and type it. */
export const shortLink = (link) => link.replace(/^https?:\/\/(www\.)?|\/$/gi, '');

/** Forgives case, and the letters that a printed 0 and 1 are taken for. */
export const tidySlug = (typed) => typed.toLowerCase().replace(/o/g, '0').replace(/[il]/g, '1');

/**
 * Reads a scanned code or pasted text, without opening anything. `ownUrls` are the addresses that
 * our server goes by. Gives `{ shareSlug }` for one of our profile links, else `{ foreign: text }`.
 */
export function readProfileLink(text, ownUrls) {
  const foreign = text.slice(0, MAX_TEXT_LENGTH).trim();
  const ownHosts = ownUrls.filter(Boolean).map((url) => new URL(url).host);
  for (const word of foreign.toLowerCase().split(BETWEEN_WORDS)) {
    const [, host, typed = ''] = PROFILE_ADDRESS.exec(word.replace(WRAPPING, '')) ?? [];
    const shareSlug = tidySlug(typed);
    if (ownHosts.includes(host) && SLUG_PATTERN.test(shareSlug)) return { shareSlug };
  }
  return { foreign };
}
