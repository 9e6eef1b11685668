import type { Library } from '../../../stand-in';
import { connect, lock, signOut } from './account';
import { explore, organise } from './browse';
import { readOnly, save, syncTrouble } from './editing';
import { share, tidy } from './filing';
import { highlight } from './highlights';
import { browse, LONG_LIBRARY, read, scroll, select } from './list';
import { cannotOpen, changeAccount, massChanges } from './rare';
import { settings, transfer } from './settings';
import type { Walker } from './walker';

/** A part of the walk that has a phone and a server of its own. Each leg starts on the list. */
export interface Stretch {
  name: string;
  legs: ((walker: Walker) => Promise<void>)[];
  /** In place of the sample library. */
  library?: Library;
  /** Starts on Connect instead. */
  signedOut?: boolean;
  /** A wide screen lays it out differently, with the Reader beside it. */
  twoPanes?: boolean;
}

/** Together they go through every screen, sheet, dialog and main state. */
export const STRETCHES: Stretch[] = [
  { name: 'account', legs: [connect, lock, signOut], signedOut: true, twoPanes: true },
  { name: 'list', legs: [browse] },
  { name: 'selecting', legs: [select], twoPanes: true },
  { name: 'reading', legs: [read], twoPanes: true },
  { name: 'highlights', legs: [highlight] },
  { name: 'browsing', legs: [explore], twoPanes: true },
  { name: 'organising', legs: [tidy, share, organise] },
  { name: 'saving', legs: [save, readOnly, syncTrouble] },
  { name: 'settings', legs: [settings, transfer] },
  { name: 'rarities', legs: [scroll, massChanges, changeAccount, cannotOpen], library: LONG_LIBRARY },
];
