import type { Secrets } from '@/core/ports';

const keyOf = (name: string) => `secret.${name}`;

/** A browser has no secure storage, so the preview's secrets are only as safe as the browser's profile. */
export const secrets: Secrets = {
  get: async (name) => localStorage.getItem(keyOf(name)),
  set: async (name, value) => localStorage.setItem(keyOf(name), value),
  remove: async (name) => localStorage.removeItem(keyOf(name)),
};
