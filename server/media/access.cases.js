import { smallJpeg } from '../testing/pictures.js';

async function ownersKey(owner) {
  return (await owner.post('/media', await smallJpeg())).body.key;
}

export const accessCases = {
  'POST /media': {
    request: async ({ owner }) => ({
      url: `/media?key=${await ownersKey(owner)}`,
      body: await smallJpeg(),
    }),
    stranger: 409,
  },
  'GET /media/:key': {
    request: async ({ owner }) => ({ url: `/media/${await ownersKey(owner)}` }),
    stranger: 404,
  },
};
