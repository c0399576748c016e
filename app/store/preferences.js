import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { keyValue } from '../device/storage';

export const THEME_CHOICES = ['system', 'cream', 'dark'];

const preferencesSchema = z.object({
  theme: z.enum(THEME_CHOICES).catch('system'),
  remindersOn: z.boolean().catch(true),
  groupTasksBy: z.enum(['status', 'piece']).catch('status'),
});

export const usePreferences = create(
  persist(() => preferencesSchema.parse({}), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => keyValue),
    merge: (stored) => preferencesSchema.parse({ ...stored }),
    skipHydration: true,
  })
);

export const openPreferences = () => usePreferences.persist.rehydrate();

/** On a full device the choice still holds until the app closes. */
export const setPreference = (name, value) =>
  usePreferences.setState({ [name]: value }).catch(() => {});
