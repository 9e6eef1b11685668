import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Fault } from '@/core';

/** The cause and what to do, to follow a sentence that says what failed. */
export const FAULT_TEXT: Record<Fault, MessageDescriptor> = {
  diskFull: msg`The phone's storage is full or can't be written. Free some space, then try again.`,
  damaged: msg`The copy on this phone is damaged and needs repair.`,
  bug: msg`This is a fault in Tassel. Its log helps to report it.`,
};

export const isFault = (trouble: string | null): trouble is Fault => trouble !== null && trouble in FAULT_TEXT;
