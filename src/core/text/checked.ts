/** Input that has been through a rule: its clean value, or the code of what is wrong with it. */
export type Checked<Problem extends string> = { ok: true; value: string } | { ok: false; problem: Problem };

export const accepted = (value: string): Checked<never> => ({ ok: true, value });

export const refused = <Problem extends string>(problem: Problem): Checked<Problem> => ({ ok: false, problem });
