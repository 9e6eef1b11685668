export interface OpenOperator {
  operator: 'tag' | 'folder';
  /** As much of its value as has been typed. */
  typed: string;
}

const LAST_OPERATOR = /(?:^|\s)-?(tag|folder):("[^"]*|[^\s"]*)$/i;

/** The operator whose value is being typed at the end of the text. */
export function openOperator(text: string): OpenOperator | null {
  const [, operator, value = ''] = LAST_OPERATOR.exec(text) ?? [];
  return operator
    ? { operator: operator.toLowerCase() as OpenOperator['operator'], typed: value.replace('"', '') }
    : null;
}

export function completeValue(text: string, value: string): string {
  const [, , typed = ''] = LAST_OPERATOR.exec(text) ?? [];
  return `${text.slice(0, text.length - typed.length)}${/\s/.test(value) ? `"${value}"` : value} `;
}

export function appendTerm(text: string, term: string): string {
  return /(^|\s|(^|\s)-)$/.test(text) ? text + term : `${text} ${term}`;
}

export const hasOpenQuote = (text: string): boolean => text.split('"').length % 2 === 0;
