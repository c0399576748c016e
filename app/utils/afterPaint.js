/** Runs `work` once the frame that is being prepared is on the screen. */
export const afterPaint = (work) => requestAnimationFrame(() => setTimeout(work));
