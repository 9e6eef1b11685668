import { expect, it } from 'vitest';
import { headerProblem, headersOf } from './proxyHeaders';

it.each([
  ['CF-Access-Client-Id', 'abc.access', null],
  ['', '', null],
  ['', 'abc', 'nameMissing'],
  ['X Token', 'abc', 'nameInvalid'],
  ['authorization', 'Bearer abc', 'reserved'],
  ['x-first', 'abc', 'repeated'],
  ['X-Token', ' ', 'valueMissing'],
  ['X-Token', 'one\r\nHost: two', 'valueInvalid'],
  ['X-Token', 'schlüssel', 'valueInvalid'],
])('the header %j with the value %j has the problem %s', (name, value, problem) => {
  expect(
    headerProblem(
      [
        { name: 'X-First', value: '1' },
        { name, value },
      ],
      1,
    ),
  ).toBe(problem);
});

it('takes a header as it was pasted, and leaves out blank rows', () => {
  expect(
    headersOf([
      { name: ' X-Token: ', value: ' abc\n' },
      { name: '', value: '' },
    ]),
  ).toEqual({ 'X-Token': 'abc' });
});
