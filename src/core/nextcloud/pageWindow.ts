export interface PageWindow {
  page: number;
  limit: number;
}

/**
 * The server takes no offset, only a page number and a size. This picks the page, of about `maxRows` or fewer, that
 * reaches furthest past the rows already read and still holds the last of them, which shows that none slipped by.
 */
export function windowAfter(rowsRead: number, maxRows: number): PageWindow {
  if (rowsRead === 0) return { page: 0, limit: maxRows };
  let best = { page: 0, limit: 0, end: rowsRead };
  for (let limit = 2; limit <= maxRows || best.limit === 0; limit++) {
    const page = Math.floor((rowsRead - 1) / limit);
    const end = (page + 1) * limit;
    if (end > best.end) best = { page, limit, end };
  }
  return { page: best.page, limit: best.limit };
}

/** The smallest page in which a list of `total` rows ends short: it has `rows` rows for that total and no other. */
export function windowAtEnd(total: number): PageWindow & { rows: number } {
  let limit = 2;
  while (total > 0 && total % limit === 0) limit++;
  return { page: Math.floor(total / limit), limit, rows: total % limit };
}
