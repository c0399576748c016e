// A browser loads its tables of locales for the first formatter that a tab makes, which takes as
// long as drawing Home. The tab's threads share them, so this one does it while the app starts.
new Intl.NumberFormat(undefined, { style: 'currency', currency: 'USD' }).format(0);
new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', timeZone: 'UTC' }).format(0);
globalThis.close();
