import { fonts } from './page/style.js';

// A live link is public by design, and its own tests check what it shows.
const deadLink = (ending) => [
  `GET /u/:shareSlug${ending}`,
  {
    public: true,
    request: () => ({ url: `/u/0000000000${ending.replace(':key', 'no-such-key')}` }),
  },
];

export const accessCases = {
  ...Object.fromEntries(
    ['', '/', '/profile.json', '/contact.vcf', '/preview.jpg', '/pictures/:key'].map(deadLink)
  ),
  ...Object.fromEntries(fonts.map(({ path }) => [`GET ${path}`, { public: true }])),
  'GET /.well-known/apple-app-site-association': { public: true },
  'GET /.well-known/assetlinks.json': { public: true },
  'GET /usernames/:username': {
    request: ({ owner }) => ({ url: `/usernames/${owner.user.username}` }),
    stranger: 200,
  },
  'PATCH /me': { request: () => ({ url: '/me', body: { bio: 'Mine alone' } }), stranger: 200 },
  'POST /me/share-link': { stranger: 200 },
  'DELETE /me/share-link': { stranger: 200 },
};
