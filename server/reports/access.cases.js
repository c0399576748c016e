import { aCommentBy } from '../feed/access.cases.js';

export const accessCases = {
  'POST /reports': {
    request: async ({ owner }) => ({
      url: '/reports',
      body: { kind: 'comment', subjectId: (await aCommentBy(owner)).id, reason: 'spam' },
    }),
    stranger: 404,
  },
};
