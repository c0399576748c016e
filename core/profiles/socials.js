import { defineMessages } from '../messages.js';
import { shortLink } from './links.js';

const say = defineMessages('socials', {
  blank: 'Type a name, such as @name, or paste an address.',
  handle: 'A name on {{network}} has only letters, digits, dots, dashes and underscores.',
  website: 'A website is an https address, such as example.com/me.',
  websiteName: 'Website',
});

export const MAX_SOCIAL_LINK_LENGTH = 200;
export const HANDLE_PATTERN = /^[\w.-]{1,60}$/;
export const HTTPS_LINK_PATTERN =
  /^https:\/\/[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+(?::\d+)?(?:[/?#][^\s\p{C}]*)?$/u;

/** `page` is what comes before the handle in a profile's address; `aliases` are older forms. */
export const NETWORKS = {
  instagram: { name: 'Instagram', page: 'instagram.com/', aliases: ['instagr.am/'] },
  tiktok: { name: 'TikTok', page: 'tiktok.com/@' },
  x: { name: 'X', page: 'x.com/', aliases: ['twitter.com/'] },
  bluesky: { name: 'Bluesky', page: 'bsky.app/profile/' },
  youtube: { name: 'YouTube', page: 'youtube.com/@' },
  twitch: { name: 'Twitch', page: 'twitch.tv/' },
  threads: { name: 'Threads', page: 'threads.com/@', aliases: ['threads.net/@'] },
  facebook: { name: 'Facebook', page: 'facebook.com/' },
  kofi: { name: 'Ko-fi', page: 'ko-fi.com/' },
  patreon: { name: 'Patreon', page: 'patreon.com/', aliases: ['patreon.com/c/'] },
};
export const WEBSITE = 'website';

export const networkName = (network) => NETWORKS[network]?.name ?? say('websiteName');

const PAGES = Object.entries(NETWORKS).flatMap(([network, { page, aliases = [] }]) =>
  [page, ...aliases].map((start) => ({ network, start }))
);
const SCHEME_AND_SUBDOMAIN = /^(?:https?:\/\/)?(?:(?:www|m|mobile)\.)?/i;
const problem = (code, network) => ({
  code,
  message: say(code, { network: networkName(network) }),
});

function readProfileAddress(address) {
  const path = address.replace(SCHEME_AND_SUBDOMAIN, '').replace(/\/?(?:[?#].*)?$/, '');
  return PAGES.filter(({ start }) => path.toLowerCase().startsWith(start))
    .map(({ network, start }) => ({ network, handle: path.slice(start.length).replace(/^@/, '') }))
    .find(({ handle }) => HANDLE_PATTERN.test(handle) && !handle.endsWith('.php'));
}

function readWebsite(address) {
  const url = `https://${address.replace(/^https?:\/\//i, '')}`;
  const fits = HTTPS_LINK_PATTERN.test(url) && url.length <= MAX_SOCIAL_LINK_LENGTH;
  return fits ? { social: { url } } : problem('website');
}

/**
 * Reads `@name`, `name` or a pasted address. An address names its own network, whichever was
 * chosen, and one that is not a plain profile is kept as a link.
 * Gives `{ social }` or `{ code, message }`.
 */
export function readSocial(text, network) {
  const typed = text.trim();
  if (!typed) return problem('blank');
  if (typed.includes('/') || network === WEBSITE) {
    const social = readProfileAddress(typed);
    return social ? { social } : readWebsite(typed);
  }
  const handle = typed.replace(/^[@＠]/, '');
  if (!HANDLE_PATTERN.test(handle)) return problem('handle', network);
  const isShortBlueskyName = network === 'bluesky' && !handle.includes('.');
  return { social: { network, handle: isShortBlueskyName ? `${handle}.bsky.social` : handle } };
}

/** What to show for a stored social, and where it leads. */
export function describeSocial({ network, handle, url }) {
  if (url) return { network: WEBSITE, name: networkName(WEBSITE), label: shortLink(url), url };
  const { name, page } = NETWORKS[network];
  return { network, name, label: `@${handle}`, url: `https://${page}${handle}` };
}
