/** The picture on Connect is a cyanotype in both themes, so its colours are fixed. */
export const INKS = { prussian: '#0B3A66', paper: '#FFFFFF', faded: '#C9E0F7', coral: '#FF9A82' } as const;
