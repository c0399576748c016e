import { readFileSync } from 'node:fs';
import escape from 'escape-html';
import Mustache from 'mustache';
import { profileLink, profilePath } from '../../../core/profiles/links.js';
import { monogramOfBuild, monogramOfPerson } from '../../../core/profiles/monogram.js';
import { describeSocial } from '../../../core/profiles/socials.js';
import { mascotSvg } from '../../../core/theme/mascot.js';
import { say } from '../messages.js';
import { PREVIEW_SIZE } from '../preview/picture.js';
import { style } from './style.js';

const APP_SCHEME = 'cosplayplanner';

const template = (name) => readFileSync(new URL(`${name}.mustache`, import.meta.url), 'utf8');
const [layout, profileContent, goneContent] = ['layout', 'profile', 'gone'].map(template);

// Lets a template ask for any message as {{words.name}}.
const words = new Proxy({}, { has: () => true, get: (_, key) => say(key) });

const render = (content, view) =>
  Mustache.render(
    layout,
    { ...view, style, words, mascot: mascotSvg('happy') },
    { content },
    { escape }
  );

export const renderGonePage = () => render(goneContent, { title: say('goneTitle') });

export function renderProfilePage(profile, { publicUrl, shareSlug }) {
  const path = profilePath(shareSlug);
  const link = profileLink(publicUrl, shareSlug);
  const names = { displayName: profile.displayName, username: profile.username };
  return render(profileContent, {
    ...profile,
    ...monogramOfPerson(profile),
    title: say('title', names),
    unfurl: {
      ...PREVIEW_SIZE,
      link,
      description: profile.bio || say('invitation'),
      picture: `${link}/preview.jpg`,
      pictureLabel: say('previewLabel', names),
    },
    browserAppPath: `/app${path}`,
    phoneAppLink: `${APP_SCHEME}:/${path}`,
    contactPath: `${path}/contact.vcf`,
    socials: profile.socials.map(describeSocial),
    builds: profile.showcase.map((build) => ({
      ...build,
      ...monogramOfBuild(build),
      progress: say('percentDone', { percent: build.percent }),
    })),
  });
}
