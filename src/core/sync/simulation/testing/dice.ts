import { Random } from '../../../../../stand-in/generate/random';

export class Dice extends Random {
  private serial = 0;

  /** A text that appears nowhere else, so that the model can follow it. */
  unique(prefix: string): string {
    return `${prefix}${++this.serial}`;
  }

  maybePick<T>(items: T[]): T | undefined {
    return items.length > 0 ? this.pick(items) : undefined;
  }

  weighted<Name extends string>(weights: Record<Name, number>): Name {
    return this.pick(Object.entries<number>(weights).flatMap(([name, weight]) => Array(weight).fill(name)));
  }
}
