const KEY = 'session-token';

// Tabs share the token and the records, so a tab must never go on as the previous account.
window.addEventListener('storage', (event) => {
  if (event.key === KEY) window.location.reload();
});

export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
