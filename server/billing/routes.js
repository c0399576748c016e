import { billingSetupSchema, receiptSchema } from '../../core/accounts/billing.js';
import { userSchema } from '../../core/accounts/schemas.js';
import { spendAllowance } from '../auth/allowances.js';
import { findUser, presentUser } from '../me/users.js';
import { claimPurchase } from './purchases.js';

export default async function billingRoutes(app) {
  app.get(
    '/billing',
    {
      config: { public: true },
      schema: {
        summary: 'The stores that this server takes, and the operator’s links',
        response: { 200: billingSetupSchema },
      },
    },
    async () => ({ stores: Object.keys(app.stores), ...app.config.billing.links })
  );

  app.post(
    '/billing/purchases',
    {
      schema: {
        summary: 'Check a purchase with its store, and set the plan',
        body: receiptSchema,
        response: { 200: userSchema },
      },
    },
    async ({ user, body }) => {
      await spendAllowance(app, 'receiptsFromUser', user.id);
      await claimPurchase(app, user, body);
      return presentUser(app, await findUser(app.db, user.id));
    }
  );
}
