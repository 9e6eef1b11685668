import { expect, test } from 'vitest';
import { parseOptions } from './options';

test.for([
  ['--port 0', { port: 0 }],
  ['--port=8080 --bookmarks 0', { port: 8080, bookmarks: 0 }],
  ['--bookmarks 100,000', { bookmarks: 100_000 }],
  ['--server cloud.example.org', { server: 'https://cloud.example.org' }],
  ['--server http://192.168.1.2:8080/cloud/', { server: 'http://192.168.1.2:8080/cloud' }],
  ['--server https://example.org/cloud/index.php/apps/files', { server: 'https://example.org/cloud' }],
])('reads %s', ([line, options]) => {
  expect(parseOptions(line.split(' '))).toMatchObject(options);
});

test.for([
  ['--port 70000', /--port takes a whole number from 0 to 65535/],
  ['--port', /--port/],
  ['--bookmarks 100001', /from 0 to 100000/],
  ['--bookmarks 1,5', /not "1,5"/],
  ['--bookmarks=-1', /not "-1"/],
  ['--server ftp://example.org', /http or https/],
  ['--server https://me:secret@example.org', /without a login/],
  ['--server example.org --bookmarks 5', /cannot be used with --server/],
  ['--prot 1', /--prot/],
])('refuses %s', ([line, message]) => {
  expect(() => parseOptions(line.split(' '))).toThrow(message);
});
