/** What the Connect screen's address field starts with. */
export const defaultServer: string = '';
