/** Short ways to find what is on the screen, by role and exact name. */
export function controls(page) {
  const byRole = (role) => (name) => page.getByRole(role, { name, exact: true });
  return {
    button: byRole('button'),
    tab: byRole('tab'),
    field: byRole('textbox'),
    tick: byRole('checkbox'),
    choice: byRole('radio'),
    heading: byRole('heading'),
    dial: (name) => byRole('progressbar')(`Progress of ${name}`),
    /** A card or a task's name: a button whose text holds `text`. */
    card: (text) => page.getByRole('button').filter({ hasText: text }),
    text: (text) => page.getByText(text).filter({ visible: true }),
  };
}
