import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Banner, type BannerProps } from '@/ui';
import type { Stored } from './stored';

type Props = { stored: Stored } & Pick<BannerProps, 'detail' | 'actions'>;

export function StoredBanner({ stored, ...rest }: Props): ReactNode {
  const { t } = useLingui();
  return stored.inTrash ? (
    <Banner icon="delete-restore" text={t`In the trash. Saving brings it back.`} {...rest} />
  ) : (
    <Banner icon="bookmark-check-outline" text={t`Already saved`} {...rest} />
  );
}
