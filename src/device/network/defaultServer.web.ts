export const defaultServer: string = `${location.origin}/nextcloud`;
