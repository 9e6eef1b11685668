import { describe, expect, test } from 'vitest';
import { parseLink } from './link';
import { parseServerAddress } from './serverAddress';

describe('a typed link', () => {
  test.each([
    ['example.org/bread', 'https://example.org/bread'],
    ['Https://example.org/bread ', 'https://example.org/bread'],
    ['\ufeff\u200ehttps://example.org/a\u200b\r\n', 'https://example.org/a'],
    ['www.Example.org', 'https://www.example.org/'],
    ['//example.org/a', 'https://example.org/a'],
    ['example.org:8443/a', 'https://example.org:8443/a'],
    ['nas:5000/photos', 'https://nas:5000/photos'],
    ['localhost/a', 'https://localhost/a'],
    ['192.0.2.5/a', 'https://192.0.2.5/a'],
    ['[2001:db8::5]:8080', 'https://[2001:db8::5]:8080/'],
    ['http://nas', 'http://nas/'],
    ['bücher.example/straße', 'https://xn--bcher-kva.example/stra%C3%9Fe'],
    ['https://example.org/a#', 'https://example.org/a'],
    ['https://example.org/my notes.pdf', 'https://example.org/my%20notes.pdf'],
    ['example.org/go?to=https://example.com/', 'https://example.org/go?to=https://example.com/'],
    ['https://example.org/track#parcel=AB12&view=map', 'https://example.org/track#parcel=AB12&view=map'],
    ['https://example.org/rezepte/käse?x=1#oben', 'https://example.org/rezepte/k%C3%A4se?x=1#oben'],
    ['https://example.org/rezepte/k%C3%A4se?x=1#oben', 'https://example.org/rezepte/k%C3%A4se?x=1#oben'],
  ])('%j is saved as %s', (typed, value) => {
    expect(parseLink(typed)).toEqual({ ok: true, value });
  });

  test.each([
    ['  ', 'empty'],
    ['javascript:alert(1)', 'otherScheme'],
    [' JavaScript:alert(1)', 'otherScheme'],
    ['ftp://example.org/a', 'otherScheme'],
    ['file:///notes.txt', 'otherScheme'],
    ['mailto:me@example.org', 'otherScheme'],
    ['tel:5550100', 'otherScheme'],
    ['two words', 'notAnAddress'],
    ['bread', 'notAnAddress'],
    ['3.14', 'notAnAddress'],
    ['note: buy flour', 'notAnAddress'],
    ['me@example.org', 'notAnAddress'],
    ['https://exa mple.org/', 'notAnAddress'],
    ['https//example.org', 'notAnAddress'],
    ['https://https://example.org', 'notAnAddress'],
    ['https://example.org:99999/', 'notAnAddress'],
    ['https://example.org/\ud83d', 'notAnAddress'],
    ['https://', 'noHost'],
    ['https://example.org/a\nhttps://example.org/b', 'severalLinks'],
  ])('%j is refused as %s', (typed, problem) => {
    expect(parseLink(typed)).toEqual({ ok: false, problem });
  });

  test('may be 4,096 characters long, counted as it is stored', () => {
    const longest = 'https://example.org/'.padEnd(4096, 'a');
    expect(parseLink(longest)).toEqual({ ok: true, value: longest });
    expect(parseLink(`${longest}a`)).toEqual({ ok: false, problem: 'tooLong' });
    expect(parseLink(`https://example.org/${'é'.repeat(700)}`)).toEqual({ ok: false, problem: 'tooLong' });
  });
});

describe('a server address', () => {
  test.each([
    [' Cloud.Example.org ', 'https://cloud.example.org'],
    ['cloud.example.org:8443', 'https://cloud.example.org:8443'],
    ['example.org/nextcloud/', 'https://example.org/nextcloud'],
    ['example.org//nextcloud//', 'https://example.org/nextcloud'],
    ['nas', 'https://nas'],
    ['HTTP://192.0.2.5:80', 'http://192.0.2.5'],
    ['http://[2001:db8::5]:8080', 'http://[2001:db8::5]:8080'],
    ['https://cloud.example.org:8443/nextcloud/', 'https://cloud.example.org:8443/nextcloud'],
    ['https://cloud.example.org/index.php', 'https://cloud.example.org'],
    ['https://cloud.example.org/index.php/apps/files/?dir=/', 'https://cloud.example.org'],
    ['https://cloud.example.org/login?redirect_url=/apps/dashboard/', 'https://cloud.example.org'],
    ['https://cloud.example.org/settings/user/security', 'https://cloud.example.org'],
    ['https://cloud.example.org/s/Zk3pQ', 'https://cloud.example.org'],
    ['https://cloud.example.org/f/1234', 'https://cloud.example.org'],
    ['https://cloud.example.org/ocs/v2.php/cloud/user', 'https://cloud.example.org'],
    ['https://example.org/nc/remote.php/dav', 'https://example.org/nc'],
    [
      'https://example.org/cloud/apps/bookmarks/public/rest/v2/bookmark?folder=-1&format=rss',
      'https://example.org/cloud',
    ],
    ['https://example.org/apps/nextcloud', 'https://example.org/apps/nextcloud'],
    ['https://example.org/apps/nc/index.php/apps/files', 'https://example.org/apps/nc'],
    ['https://login.example.org/logins', 'https://login.example.org/logins'],
  ])('%j is %s', (typed, value) => {
    expect(parseServerAddress(typed)).toEqual({ ok: true, value });
  });

  test.each([
    ['', 'empty'],
    ['https://', 'noHost'],
    ['https://:8443', 'noHost'],
    ['my cloud', 'notAnAddress'],
    ['ftp://cloud.example.org', 'otherScheme'],
    ['https://me:secret@cloud.example.org', 'hasCredentials'],
    ['me@cloud.example.org', 'hasCredentials'],
  ])('%j is refused as %s', (typed, problem) => {
    expect(parseServerAddress(typed)).toEqual({ ok: false, problem });
  });
});
