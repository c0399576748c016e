import { DOUBLE_TAP_MS } from '../../constants/timing';

let lastTap;
window.addEventListener('pointerup', (event) => (lastTap = event), { capture: true });

/** Covers the spot just tapped, so that a double tap does not press what has appeared there. */
export function holdOffTaps() {
  if (!lastTap) return;
  const shield = document.createElement('div');
  shield.style.cssText = `position: fixed; z-index: 10000; width: 48px; height: 48px;
    left: ${lastTap.clientX - 24}px; top: ${lastTap.clientY - 24}px`;
  // Otherwise the second tap would take the focus from a field that has just been given it.
  shield.onmousedown = (event) => event.preventDefault();
  document.body.append(shield);
  shield.animate(null, DOUBLE_TAP_MS).onfinish = () => shield.remove();
  lastTap = undefined;
}
