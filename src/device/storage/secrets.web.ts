import type { Secrets } from '@/core/ports';

const keyOf = (name: string) => `secret.${name}`;

/** A browser has no secure storage, so the preview keeps a real server's password itself: see preview/passwords.ts. */
export const secrets: Secrets = {
  get: async (name) => localStorage.getItem(keyOf(name)),
  set: async (name, value) => localStorage.setItem(keyOf(name), value),
  remove: async (name) => localStorage.removeItem(keyOf(name)),
};
