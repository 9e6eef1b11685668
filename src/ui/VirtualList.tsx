import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { PLATFORM_LIST } from './platformList';

/** A list that follows its first visible row would hide one that is added above it. */
const STAYS_PUT = { disabled: true };

export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  return <FlashList maintainVisibleContentPosition={STAYS_PUT} {...PLATFORM_LIST} {...props} />;
}
