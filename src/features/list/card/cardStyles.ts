import { TOUCH_TARGET } from '@/ui';

export const CARD_INSET = 16;
/** What the two buttons in a card's corner take from the line beside them. */
export const BUTTONS_WIDTH = 2 * TOUCH_TARGET;
/** The tags and buttons lie over the foot of the card's own target, since a button cannot hold others. */
export const FOOT_HEIGHT = TOUCH_TARGET - 4;
