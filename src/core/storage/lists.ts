/** Matches a column against the JSON array in the first parameter. Any other parameter must be numbered too. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?1))';

export const idsOf = (rows: readonly { id: number }[]): number[] => rows.map((row) => row.id);
