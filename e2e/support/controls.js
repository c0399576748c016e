const byRole = (role) => (page, name) => page.getByRole(role, { name, exact: true });

// Each finds what is on the screen by its exact name, or by a pattern.
export const button = byRole('button');
export const tab = byRole('tab');
export const field = byRole('textbox');
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

const FINDERS = {
  button,
  tab,
  field,
  text: shown,
  tick: byRole('checkbox'),
  choice: byRole('radio'),
  heading: byRole('heading'),
  dial: (page, name) => byRole('progressbar')(page, `Progress of ${name}`),
  /** A card or a task's name: a button whose text holds `text`. */
  card: (page, text) => page.getByRole('button').filter({ hasText: text }),
};

/** The same and more, tied to one page. */
export const controls = (page) =>
  Object.fromEntries(Object.entries(FINDERS).map(([key, find]) => [key, find.bind(null, page)]));
