import { expect, test } from 'vitest';
import { enterTags } from './tagDraft';

test('Enter adds one chip and leaves the rest typed', () => {
  expect(enterTags({ tags: [], typed: 'a,b, c' }, 1)).toEqual({ tags: ['a'], typed: 'b, c' });
});

test('Save adds all that was typed', () => {
  expect(enterTags({ tags: ['x'], typed: 'a,, slow food ' })).toEqual({ tags: ['x', 'a', 'slow food'], typed: '' });
});

test('a tag that is there in another case is not added again', () => {
  expect(enterTags({ tags: ['News', 'news'], typed: ' NEWS ' })).toEqual({ tags: ['News', 'news'], typed: '' });
});

test('a refused name stays typed, with those after it', () => {
  expect(enterTags({ tags: [], typed: 'a,0,b' })).toEqual({ tags: ['a'], typed: '0, b', problem: 'zero' });
});
