import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { createStoreBilling, STORE } from './billing';

jest.mock('expo-iap', () => ({
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  isEligibleForIntroOfferIOS: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  restorePurchases: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const ACCOUNT_ID = '7b0c4a52-9d0e-4c55-8f0a-2f3f6a1d9c11';
const PAID = {
  productId: 'pro_yearly',
  purchaseState: 'purchased',
  transactionId: '2001',
  purchaseToken: 'token',
};
const RECEIPT = { store: STORE, receipt: Platform.select({ ios: '2001', android: 'token' }) };

const offer = (offerTokenAndroid, ...phases) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: {
    pricingPhaseList: phases.map(([formattedPrice, priceAmountMicros]) => ({
      formattedPrice,
      priceAmountMicros,
    })),
  },
});
const FULL_PRICE = ['€30', '30000000'];
const YEARLY = Platform.select({
  ios: {
    id: 'pro_yearly',
    displayPrice: '€30',
    introductoryPricePaymentModeIOS: 'free-trial',
    subscriptionGroupIdIOS: '1',
  },
  android: {
    id: 'pro_yearly',
    displayPrice: 'Free',
    subscriptionOffers: [offer('with-trial', ['Free', '0'], FULL_PRICE), offer('base', FULL_PRICE)],
  },
});

let account;
let billing;

const storeAnswers = (listener, event) =>
  iap.requestPurchase.mockImplementation(async () => void listener.mock.lastCall[0](event));

beforeEach(() => {
  jest.resetAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([YEARLY]);
  iap.isEligibleForIntroOfferIOS.mockResolvedValue(true);
  iap.finishTransaction.mockResolvedValue();
  iap.purchaseUpdatedListener.mockReturnValue({ remove() {} });
  iap.purchaseErrorListener.mockReturnValue({ remove() {} });
  account = {
    id: () => ACCOUNT_ID,
    mayHaveTrial: jest.fn(() => true),
    claim: jest.fn(async () => {}),
    status: async () => ({ plan: 'pro' }),
  };
  billing = createStoreBilling(account);
});

test('the price is the one that renews, and the trial needs the store and the account', async () => {
  expect(await billing.getPlans()).toMatchObject([{ id: 'yearly', price: '€30', trial: true }]);
  account.mayHaveTrial.mockReturnValueOnce(false);
  expect(await billing.getPlans()).toMatchObject([{ price: '€30', trial: false }]);

  iap.isEligibleForIntroOfferIOS.mockResolvedValue(false);
  iap.fetchProducts.mockResolvedValue([
    { ...YEARLY, subscriptionOffers: [offer('base', FULL_PRICE)] },
  ]);
  expect(await billing.getPlans()).toMatchObject([{ trial: false }]);
});

test('a purchase names the account, and is finished only once the server has it', async () => {
  storeAnswers(iap.purchaseUpdatedListener, PAID);
  account.claim.mockRejectedValueOnce(Object.assign(new Error('No signal'), { status: 0 }));
  await expect(billing.purchase('yearly')).rejects.toThrow('No signal');
  expect(iap.finishTransaction).not.toHaveBeenCalled();
  expect(
    iap.requestPurchase.mock.lastCall[0].request[
      Platform.select({ ios: 'apple', android: 'google' })
    ]
  ).toEqual(
    Platform.select({
      ios: { sku: 'pro_yearly', appAccountToken: ACCOUNT_ID },
      android: {
        skus: ['pro_yearly'],
        obfuscatedAccountId: ACCOUNT_ID,
        subscriptionOffers: [{ sku: 'pro_yearly', offerToken: 'with-trial' }],
      },
    })
  );

  iap.getPendingTransactionsIOS.mockResolvedValue([PAID]);
  iap.getAvailablePurchases.mockResolvedValue([PAID]);
  await billing.catchUp();
  expect(account.claim).toHaveBeenLastCalledWith(RECEIPT);
  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PAID, isConsumable: false });
});

test('a cancelled or unpaid purchase never reaches the server', async () => {
  storeAnswers(iap.purchaseErrorListener, { code: 'user-cancelled' });
  expect(await billing.purchase('yearly')).toBe('cancelled');
  storeAnswers(iap.purchaseUpdatedListener, { ...PAID, purchaseState: 'pending' });
  expect(await billing.purchase('yearly')).toBe('pending');
  expect(account.claim).not.toHaveBeenCalled();
});

test('a store that is away is reported, and tried again', async () => {
  iap.initConnection.mockRejectedValueOnce({ code: 'billing-unavailable' });
  await expect(billing.getPlans()).rejects.toThrow('your plan is unchanged');
  iap.getAvailablePurchases.mockResolvedValue([PAID]);
  expect(await billing.restore()).toEqual({ plan: 'pro' });
  expect(account.claim).toHaveBeenCalledWith(RECEIPT);
});
