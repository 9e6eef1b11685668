import { tagKey, type Filter } from '@/core';

/** The folder and each tag, as filters of their own. A chip stands for one of them. */
export function partsOf({ folderId, tags = [] }: Filter): Filter[] {
  return [...(folderId === undefined ? [] : [{ folderId }]), ...tags.map((tag) => ({ tags: [tag] }))];
}

/** Equal for filters that have the same parts. */
export function filterKey({ folderId, tags = [] }: Filter): string {
  return JSON.stringify([folderId, ...tags.map(tagKey).sort()]);
}

export const hasPart = (filter: Filter, part: Filter): boolean =>
  partsOf(filter).map(filterKey).includes(filterKey(part));

/** A later folder takes the place of an earlier one. */
export function joinParts(parts: readonly Filter[]): Filter {
  const folderId = parts.flatMap((part) => part.folderId ?? []).at(-1);
  const tags = parts.flatMap((part) => part.tags ?? []);
  return { ...(folderId !== undefined && { folderId }), ...(tags.length > 0 && { tags }) };
}

export const withPart = (filter: Filter, part: Filter): Filter =>
  hasPart(filter, part) ? filter : joinParts([filter, part]);

export const withoutPart = (filter: Filter, part: Filter): Filter =>
  joinParts(partsOf(filter).filter((other) => filterKey(other) !== filterKey(part)));
