import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSession } from '../store/session';
import { setAfterSignIn } from '../store/afterSignIn';

/** `withAccount(action)` runs the action now, or opens sign-in and runs it once that succeeds. */
export function useAccountGate() {
  const navigation = useNavigation();
  return useCallback(
    (action) => {
      if (useSession.getState().status === 'account') return action?.();
      setAfterSignIn(action);
      return navigation.navigate('SignIn');
    },
    [navigation]
  );
}
