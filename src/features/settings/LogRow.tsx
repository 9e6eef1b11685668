import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { LogSheet } from '@/features/log/LogSheet';
import { ListRow } from '@/ui';

export function LogRow(): ReactNode {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        kind="link"
        icon="text-box-outline"
        title={t`Log`}
        detail={t`What went wrong, to read or to share`}
        onPress={() => setOpen(true)}
      />
      {open && <LogSheet onDismiss={() => setOpen(false)} />}
    </>
  );
}
