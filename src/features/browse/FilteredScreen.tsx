import { useLingui } from '@lingui/react/macro';
import { useMemo, type ReactNode } from 'react';
import type { BrowseScreenProps } from '@/features/common/routes';
import { Shelf } from '@/features/list/Shelf';
import { EmptyState } from '@/ui';
import { COLLECTIONS } from './collections';

/** A collection such as Starred, or a tag, a site or a saved search. */
export function FilteredScreen({ route: { params }, navigation }: BrowseScreenProps<'Filtered'>): ReactNode {
  const { t } = useLingui();
  const query = useMemo(
    () => ('collection' in params ? { filter: COLLECTIONS[params.collection].filter } : params.query),
    [params],
  );
  const shelf = { query, onBack: navigation.goBack };
  if ('title' in params)
    return <Shelf {...shelf} title={params.title} empty={<EmptyState icon="magnify" title={t`Nothing matches`} />} />;
  const { title, icon, empty } = COLLECTIONS[params.collection];
  return (
    <Shelf
      {...shelf}
      title={t(title)}
      empty={<EmptyState icon={icon} title={t(empty.title)} message={t(empty.message)} />}
    />
  );
}
