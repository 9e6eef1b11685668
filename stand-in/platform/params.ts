import type { Call } from '../protocol';

function formValues(form: URLSearchParams): Record<string, unknown> {
  const values: Record<string, unknown> = {};
  for (const [name, value] of form) {
    if (name.endsWith('[]')) values[name.slice(0, -2)] = form.getAll(name);
    else values[name] = value;
  }
  return values;
}

/** PHP takes a body that is malformed, or holds half of a surrogate pair, as no body at all. */
function jsonValues(text: string): object {
  try {
    const values: unknown = JSON.parse(text);
    const hasHalfPair = /\\ud[89a-f]/i.test(JSON.stringify(values).replaceAll('\\\\', ''));
    return hasHalfPair ? {} : Object(values);
  } catch {
    return {};
  }
}

/** The query and the body as one set of loosely typed values, the way that PHP hands them to a route. */
export class Params {
  private readonly values: Record<string, unknown>;

  constructor(private readonly call: Call) {
    const type = call.headers['content-type'] ?? '';
    this.values = call.url.search ? formValues(call.url.searchParams) : {};
    if (call.body.length === 0) return;
    if (type.includes('json')) Object.assign(this.values, jsonValues(call.body.toString()));
    if (type.includes('urlencoded')) Object.assign(this.values, formValues(new URLSearchParams(call.body.toString())));
  }

  text(name: string): string | undefined {
    return this.values[name]?.toString();
  }

  number(name: string): number | undefined {
    const text = this.text(name);
    return text === undefined ? undefined : Number.parseInt(text) || 0;
  }

  flag(name: string): boolean {
    return !['', '0', 'false'].includes(this.text(name) ?? '');
  }

  list(name: string): string[] | undefined {
    const value = this.values[name];
    return Array.isArray(value) ? value.map(String) : undefined;
  }

  file(name: string): { type: string; content: Buffer } | undefined {
    const boundary = /boundary="?([^";]+)/.exec(this.call.headers['content-type'] ?? '')?.[1];
    for (const part of boundary ? `\r\n${this.call.body.toString('latin1')}`.split(`\r\n--${boundary}`) : []) {
      const headEnd = part.indexOf('\r\n\r\n');
      const head = part.slice(0, headEnd);
      if (!head.includes(` name="${name}"`) || !head.includes('filename=')) continue;
      const type = /content-type: *([^;\r]+)/i.exec(head)?.[1] ?? '';
      return { type, content: Buffer.from(part.slice(headEnd + 4), 'latin1') };
    }
    return undefined;
  }
}
