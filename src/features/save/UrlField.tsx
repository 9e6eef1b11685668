import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { draftLink, removeTracking } from '@/core';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { pastedText } from '@/device/otherApps/clipboard';
import { Banner, Button, showToast, TextField } from '@/ui';
import { findStored, type Stored } from './stored';
import { StoredBanner } from './StoredBanner';
import type { DraftControl } from './useBookmarkForm';

// No key or word suggestion adds this much at once.
const PASTED_FROM = 12;

interface UrlFieldProps {
  control: DraftControl;
  stored: Stored | null;
  /** Never called for a link that is half typed, which would be some other site's. */
  onEntered(): void;
  onEditKnown(bookmark: Stored): void;
}

export function UrlField({ control, stored, onEntered, onEditKnown }: UrlFieldProps): ReactNode {
  const { t } = useLingui();
  const { field, fieldState } = useController({ control, name: 'url' });
  const { field: keep } = useController({ control, name: 'keepTracking' });
  const link = field.value === stored?.url ? null : draftLink({ url: field.value, keepTracking: true });
  const url = link?.ok ? link.value : '';
  const tracking = removeTracking(url).removed.join(', ');
  const { data: known } = useLibraryQuery(
    ['bookmarks', 'trash'],
    ['knownLink', url],
    ({ library }) => findStored(library, url),
    {
      enabled: !stored && url !== '',
    },
  );

  async function paste(): Promise<void> {
    const text = (await pastedText()).trim();
    if (!text) return showToast(t`Nothing to paste`);
    field.onChange(text);
    onEntered();
  }

  return (
    <>
      <TextField
        ref={field.ref}
        label={t`URL`}
        value={field.value}
        onChangeText={(text) => {
          field.onChange(text);
          if (text.length - field.value.length >= PASTED_FROM) onEntered();
        }}
        onBlur={onEntered}
        error={fieldState.error?.message}
        placeholder="https://"
        icon="link-variant"
        trailing={field.value === '' && <Button mode="text" label={t`Paste`} onPress={() => void paste()} />}
        inputMode="url"
        autoFocus={!stored && field.value === ''}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      {known && (
        <StoredBanner
          stored={known}
          detail={known.title}
          actions={[{ label: t`Edit it`, onPress: () => onEditKnown(known) }]}
        />
      )}
      {!!tracking && !known && (
        <Banner
          icon={keep.value ? 'shield-off-outline' : 'shield-check-outline'}
          text={keep.value ? t`Tracking stays in the link` : t`Tracking will be removed`}
          detail={tracking}
          actions={[{ label: keep.value ? t`Remove` : t`Keep`, onPress: () => keep.onChange(!keep.value) }]}
        />
      )}
    </>
  );
}
