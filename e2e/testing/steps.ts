import type { Phone } from './phone';

/** Adds a bookmark from the list, and comes back to it. */
export async function addBookmark(phone: Phone, fields: Record<string, string>) {
  await phone.button('Add bookmark').click();
  for (const [name, text] of Object.entries(fields)) await phone.field(name).fill(text);
  await phone.button('Save').click();
  await phone.button('Add bookmark').waitFor();
}

export async function openFromSettings(phone: Phone, row: string) {
  await phone.button('Settings').click();
  await phone.button(row).click();
}

/** Goes to Browse, and from there into each of these in turn. */
export async function openFromBrowse(phone: Phone, ...rows: string[]) {
  await phone.page.getByTestId('tab-browse').click();
  for (const row of rows) await phone.button(row).click();
}

export const pressInDialog = (phone: Phone, name: string) =>
  phone.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
