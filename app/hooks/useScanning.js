import { useCallback, useEffect, useRef, useState } from 'react';
import { createScanLatch } from '../../core/friends/scanLatch.js';
import { readProfileLink } from '../../core/profiles/links.js';
import { buzz, scanSavedPicture } from '../device/scanner';
import { serverUrl } from '../store/api';
import { metBook } from '../store/met';
import { useSession } from '../store/session';
import { useStash } from './useStash';

export const readLink = (text) =>
  readProfileLink(text, [serverUrl, useSession.getState().user?.shareUrl]);

function resultOf(text, asksEveryone) {
  const { shareSlug, foreign } = readLink(text);
  if (!shareSlug) return { kind: 'foreign', text: foreign };
  if (shareSlug === useSession.getState().user?.shareSlug) return { kind: 'own' };
  const kept = metBook.keep(shareSlug);
  if (asksEveryone) metBook.ask(shareSlug);
  return { kind: 'person', ...kept };
}

/** The latest scan, from the camera, a picture or pasted text. Each new one replaces the last. */
export function useScanning() {
  const [lastScan, setResult] = useState(null);
  const wasRemoved = useStash((stash) => Boolean(lastScan?.id) && !stash.get('met', lastScan.id));
  const result = wasRemoved ? null : lastScan;
  const [asksEveryone, setAsksEveryone] = useState(false);
  const [isNewToCamera] = useState(createScanLatch);
  // In a browser the camera keeps the first handler that it is given.
  const latest = useRef({});
  useEffect(() => {
    latest.current = { result, asksEveryone };
  });

  useEffect(() => () => result?.isNew && metBook.removeIfEmpty(result.id), [result]);

  const take = useCallback((code) => {
    const next = resultOf(code, latest.current.asksEveryone);
    buzz(next.kind === 'person');
    setResult({ ...next, code });
  }, []);

  const onCameraCode = useCallback(
    ({ data }) => {
      const showing = latest.current.result;
      if (!isNewToCamera(data, Date.now()) || data === showing?.code) return;
      // A poster in the background must not push away the person who was just scanned.
      if (showing?.kind !== 'person' || readLink(data).shareSlug) take(data);
    },
    [isNewToCamera, take]
  );

  async function takePicture() {
    const codes = await scanSavedPicture().catch(() => setResult({ kind: 'unreadable' }));
    if (!codes) return;
    const people = codes.filter((code) => readLink(code).shareSlug);
    if (codes.length === 0) setResult({ kind: 'noCode' });
    else (people.length > 0 ? people : [codes[0]]).forEach(take);
  }

  const clear = () => setResult(null);
  return { result, clear, take, takePicture, onCameraCode, asksEveryone, setAsksEveryone };
}
