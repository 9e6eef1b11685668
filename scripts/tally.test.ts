import { expect, test } from 'vitest';
import { summarise, tally } from './tally.mjs';

test.for([
  ['a check that passed', true, null, '1 passed, 0 failed'],
  ['a check that failed', false, null, '0 passed, 1 failed'],
  ['failed tests', false, { numPassedTests: 7, numFailedTests: 2 }, '7 passed, 2 failed'],
  ['a test file that did not load', false, { numPassedTests: 7, numFailedTests: 0 }, '7 passed, 1 failed'],
])('the last line counts %s', ([, succeeded, report, line]) => {
  const summary = summarise([{ name: 'step', seconds: 1, ...tally(succeeded, report) }]);
  expect(summary.split('\n').at(-1)).toBe(line);
});
