import { randomUUID } from 'node:crypto';

export const accessCases = {
  'GET /billing': { public: true },
  'POST /billing/purchases': {
    async request({ owner }) {
      const body = { store: 'test', receipt: `monthly.${randomUUID()}` };
      await owner.post('/billing/purchases', body);
      return { body };
    },
    stranger: 409,
  },
};
