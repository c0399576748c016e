/** Has the browser ask before the tab closes or reloads. Returns a function to stop. */
export function askBeforeClosing() {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
