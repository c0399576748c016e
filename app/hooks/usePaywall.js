import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { currentPlan } from '../../core/plans';
import { openBilling } from '../store/billing';
import { useSession } from '../store/session';
import { useAccountGate } from './useAccountGate';

async function readOffer() {
  const billing = await openBilling();
  return {
    plans: (await billing?.getPlans()) ?? [],
    isTest: Boolean(billing?.isTest),
    manage: billing?.manage,
  };
}

async function buy(planId) {
  // A guest may just have signed in to an account that already subscribes.
  if (currentPlan(useSession.getState().user, new Date()) !== 'free') return 'purchased';
  return (await openBilling()).purchase(planId);
}

async function restore() {
  const { plan } = await (await openBilling()).restore();
  return plan === 'free' ? 'nothingToRestore' : 'purchased';
}

/** The plans on offer, and buying or restoring one. A guest signs in first, then carries on. */
export function usePaywall({ onSubscribed }) {
  const withAccount = useAccountGate();
  const trialUsed = useSession((session) => session.user?.trialUsed ?? false);
  const [wantedId, choose] = useState('yearly');
  // Prices are the store's to state, so yesterday's are never shown.
  const offer = useQuery({
    queryKey: ['billing', 'offer', trialUsed],
    queryFn: readOffer,
    meta: { persist: false },
  });
  const payment = useMutation({ mutationFn: ({ step, planId }) => step(planId) });

  const plans = offer.data?.plans ?? [];
  const chosen = plans.find(({ id }) => id === wantedId) ?? plans[0];
  const onSuccess = (outcome) => outcome === 'purchased' && onSubscribed();
  const start = (step) => () =>
    withAccount(() => payment.mutate({ step, planId: chosen.id }, { onSuccess }));
  const running = payment.isPending && payment.variables.step;

  return {
    offer,
    chosen,
    choose,
    subscribe: start(buy),
    restore: start(restore),
    buying: running === buy,
    restoring: running === restore,
    outcome: payment.data,
    error: payment.error,
  };
}
