import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { BookmarkQuery, Month } from '@/core';
import { ListRow, Sheet, VirtualList } from '@/ui';
import { monthText } from './dates';
import { useMonths } from './timeline';

interface Props {
  query: BookmarkQuery;
  onChoose(month: Month): void;
  onDismiss(): void;
}

export function MonthSheet({ query, onChoose, onDismiss }: Props): ReactNode {
  const { t, i18n } = useLingui();
  return (
    <Sheet tall title={t`Jump to month`} onDismiss={onDismiss}>
      <VirtualList
        data={useMonths(query)}
        renderItem={({ item }) => (
          <ListRow
            title={monthText(item)}
            value={i18n.number(item.count)}
            testID="month-option"
            onPress={() => {
              onDismiss();
              onChoose(item);
            }}
          />
        )}
      />
    </Sheet>
  );
}
