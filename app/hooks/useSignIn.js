import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { guestOverflowSchema } from '../../core/accounts/schemas';
import { createPasskey, signWithPasskey } from '../device/passkeys';
import { takeAfterSignIn } from '../store/afterSignIn';
import { api } from '../store/api';
import { startSession, useSession } from '../store/session';
import { stash } from '../store/stash';

const measureGuestStash = () => ({
  activeProjectIds: stash.list('project').flatMap(({ id, archived }) => (archived ? [] : id)),
  imageBytes: stash.list('reference').reduce((sum, reference) => sum + reference.bytes, 0),
});

/** Signs in, then returns to what the user was doing. `onOverflow` hears what won't fit the plan. */
export function useSignIn({ onOverflow }) {
  const navigation = useNavigation();
  const signedIn = useSession((session) => session.status === 'account');

  useEffect(() => {
    if (!signedIn) return;
    const interrupted = takeAfterSignIn();
    navigation.goBack();
    interrupted?.();
  }, [signedIn, navigation]);
  // Backing out of sign-in drops the action that asked for it.
  useEffect(() => () => void takeAfterSignIn(), []);

  async function enter(answer) {
    const guestStash = useSession.getState().status === 'guest' && measureGuestStash();
    await startSession(answer);
    if (!guestStash) return;
    // Only a forewarning: sync reports each record that it really had to set aside.
    api
      .post('/auth/guest-upgrade', guestStash)
      .then((overflow) => onOverflow(guestOverflowSchema.parse(overflow)))
      .catch(() => {});
  }

  const passkey = useMutation({
    async mutationFn(purpose) {
      const options = await api.post('/auth/passkey/options', { purpose });
      const credential = await (purpose === 'create' ? createPasskey : signWithPasskey)(options);
      if (credential) await enter(await api.post('/auth/passkey', { credential }));
    },
  });

  return { passkey, withCode: async (typed) => enter(await api.post('/auth/verify', typed)) };
}
