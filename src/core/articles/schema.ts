export const ARTICLES_SCHEMA = '';
