import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Column } from '@/features/common/Column';
import { CountedList } from '@/features/common/CountedList';
import type { BrowseScreenProps } from '@/features/common/routes';
import { Screen } from '@/ui';
import { SiteRow } from './SiteRow';

export function SitesScreen({ navigation }: BrowseScreenProps<'Sites'>): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Sites`} onBack={navigation.goBack}>
      <Column>
        <CountedList
          of="sites"
          findLabel={t`Find a site`}
          none={{ icon: 'web', title: t`No sites yet`, message: t`The sites of the links that you save appear here.` }}
          row={(site) => <SiteRow site={site} />}
        />
      </Column>
    </Screen>
  );
}
