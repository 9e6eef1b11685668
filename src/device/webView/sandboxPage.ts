/**
 * A page is only ever parsed here, into a document that is not on show and so runs and fetches nothing. The policy
 * holds should that fail. It allows `style` attributes, by which Readability tells hidden text.
 */
export const SANDBOX_PAGE = `<!doctype html><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; form-action 'none'">
<meta http-equiv="x-dns-prefetch-control" content="off">`;

export const askScript = (job: object): string => `ask(${JSON.stringify(job)}); true;`;
