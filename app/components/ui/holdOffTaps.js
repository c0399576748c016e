import { DOUBLE_TAP_MS } from '../../constants/timing';

let heldUntil = 0;

/** Call when a tap changes what is under the finger, so that a double tap does not press that. */
export function holdOffTaps() {
  heldUntil = Date.now() + DOUBLE_TAP_MS;
}

export const isHoldingOff = () => Date.now() < heldUntil;
