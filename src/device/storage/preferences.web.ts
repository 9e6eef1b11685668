import type { Preferences } from '../types';

const PREFIX = 'preference.';

export const preferences: Preferences = {
  get: (name) => localStorage.getItem(PREFIX + name),
  set: (name, value) => localStorage.setItem(PREFIX + name, value),
  remove: (name) => localStorage.removeItem(PREFIX + name),
  clear: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(PREFIX))
      .forEach((key) => localStorage.removeItem(key)),
};
