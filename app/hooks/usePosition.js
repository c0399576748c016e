import { useState } from 'react';
import { locate } from '../device/location';

const NOTHING = {};

/** `{ position, problem, isFinding }` of the last `find()`. It lives only as long as the screen. */
export function usePosition() {
  const [state, setState] = useState(NOTHING);
  async function find() {
    const finding = { isFinding: true };
    setState(finding);
    const found = await locate();
    setState((current) => (current === finding ? found : current));
    return found.position;
  }
  return { ...state, find, forget: () => setState(NOTHING) };
}
