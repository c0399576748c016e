import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { isCameraAllowed, prepareCamera } from '../device/scanner';

function accessFrom({ granted, canAskAgain }) {
  if (granted) return 'on';
  return canAskAgain ? 'denied' : 'locked';
}

/** `access` is `asking`, `on`, `denied`, `locked` (only Settings can allow it) or `broken`. */
export function useCameraAccess() {
  const [access, setAccess] = useState('asking');
  const fail = useCallback(() => setAccess('broken'), []);
  const ask = useCallback(() => prepareCamera().then(accessFrom).then(setAccess, fail), [fail]);

  useEffect(() => void ask(), [ask]);

  useEffect(() => {
    if (access !== 'locked') return undefined;
    const backFromSettings = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await isCameraAllowed())) setAccess('on');
    });
    return () => backFromSettings.remove();
  }, [access]);

  return { access, ask, fail };
}
