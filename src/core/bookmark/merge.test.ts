import fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinNotes } from './merge';

test('a note is left out exactly when another holds it as whole lines', () => {
  const note = fc.array(fc.constantFrom('a', 'b', 'ab', ''), { maxLength: 4 }).map((lines) => lines.join('\n'));
  fc.assert(
    fc.property(fc.array(note, { maxLength: 6 }), (notes) => {
      const distinct = [...new Set(notes.map((one) => one.trim()))].filter(Boolean);
      const held = (one) => distinct.some((other) => other !== one && `\n${other}\n`.includes(`\n${one}\n`));
      expect(joinNotes(notes)).toBe(distinct.filter((one) => !held(one)).join('\n\n'));
    }),
    { seed: 1 },
  );
});
