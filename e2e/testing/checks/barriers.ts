import { switchTheme } from '../theme';
import type { Stop } from '../walk/passes';
import { axeViolations } from './axe';
import { smallTargets } from './targets';

/** The themes differ in nothing but their colours. */
export const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** Small targets, and what axe finds in either theme. It leaves the other theme on, which saves switching back. */
export async function barriers({ phone }: Stop): Promise<string[]> {
  const found = [...(await smallTargets(phone)), ...(await axeViolations(phone))];
  const theme = await switchTheme(phone);
  return [...found, ...(await axeViolations(phone, COLOUR_RULES)).map((violation) => `(${theme}) ${violation}`)];
}
