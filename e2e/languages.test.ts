import { test } from 'vitest';
import { generateLibrary } from '../stand-in';
import { openPhone } from './testing';

test.for([
  ['de-DE', 'Verbinden', '1.200 Lesezeichen', 'Einstellungen', /: 05\.03\.2027, 14:3\d$/, '500\u00a0MB'],
  ['fr-FR', 'Se connecter', '1\u202f200 favoris', 'Paramètres', /: 5 mars 2027, 14:3\d$/, '500\u00a0Mo'],
  ['es-MX', 'Conectar', '1,200 marcadores', 'Ajustes', /: 5 mar 2027, 2:3\d\sp\.\s?m\.$/, '500\u00a0MB'],
  ['en-GB', 'Connect', '1,200 bookmarks', 'Settings', /: 5 Mar 2027, 14:3\d$/, '500 MB'],
] as const)(
  '%s has its own words, numbers, dates and sizes',
  async ([locale, connect, count, settings, date, size]) => {
    const phone = await openPhone({ library: generateLibrary(1200, 1), browser: { locale, timezoneId: 'UTC' } });
    await phone.page.clock.setSystemTime('2027-03-05T14:30:00Z');
    await phone.approveLogin(connect);
    await phone.see(count);
    await phone.button(settings).click();
    await phone.see(date);
    await phone.see(size);
  },
);
