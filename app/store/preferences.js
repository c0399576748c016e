import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { keyValue } from '../device/storage';

export const THEME_CHOICES = ['system', 'cream', 'dark'];

// The first of each is its default.
const CHOICES = {
  theme: THEME_CHOICES,
  remindersOn: [true, false],
  groupTasksBy: ['status', 'piece'],
};

const checked = (stored) =>
  Object.fromEntries(
    Object.entries(CHOICES).map(([name, choices]) => [
      name,
      choices.includes(stored?.[name]) ? stored[name] : choices[0],
    ])
  );

export const usePreferences = create(
  persist(() => checked({}), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => keyValue),
    merge: checked,
    skipHydration: true,
  })
);

export const openPreferences = () => usePreferences.persist.rehydrate();

/** On a full device the choice still holds until the app closes. */
export const setPreference = (name, value) =>
  usePreferences.setState({ [name]: value }).catch(() => {});
