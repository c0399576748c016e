import { useMutation, useMutationState } from '@tanstack/react-query';
import { ask } from '../components/ui/dialogs';
import { showToast } from '../components/ui/toasts';
import { changeTie } from '../store/people';
import { t } from '../utils/i18n';

const ASKS_FIRST = ['remove', 'block'];

/** `act(action)` changes the tie with this person, and `busy` names the action under way. */
export function useTieActions(person) {
  // Keyed by person, because a list reuses one row for many people.
  const mutationKey = ['tie', person?.id];
  const name = person?.displayName;
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (action) => changeTie(action, person),
    onError: (error) => showToast(error.message),
    onSuccess: (_, action) =>
      action !== 'request' && showToast(t(`people.did.${action}`, { name })),
  });
  const [busy] = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });

  async function act(action) {
    const question = () => t(`people.ask.${action}`, { name, returnObjects: true });
    if (ASKS_FIRST.includes(action) && !(await ask({ ...question(), danger: true }))) return false;
    mutate(action);
    return true;
  }

  return { act, busy };
}
