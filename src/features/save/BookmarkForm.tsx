import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { SharedLink } from '@/core';
import { useDeleteBookmarks } from '@/features/bookmark/useDeleteBookmarks';
import { Banner, Button, IconButton, Screen, TextField, type TextFieldProps } from '@/ui';
import { AccountChips } from './AccountChips';
import { FilingFields } from './FilingFields';
import { OtherLinks } from './OtherLinks';
import { ReadLaterSwitch } from './ReadLaterSwitch';
import { StoredBanner } from './StoredBanner';
import { UrlField } from './UrlField';
import { useBookmarkForm, type DraftControl, type FormOptions } from './useBookmarkForm';
import { useRaiseAboveKeyboard } from './useRaiseAboveKeyboard';
import { WithPicture } from './WithPicture';

export function BookmarkForm({
  otherLinks,
  ...options
}: FormOptions & { otherLinks: readonly SharedLink[] }): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const deleteBookmarks = useDeleteBookmarks();
  const raising = useRaiseAboveKeyboard();
  const [alsoSave, setAlsoSave] = useState<readonly SharedLink[]>(() =>
    otherLinks.filter((link) => options.resumed?.alsoSave.some(({ url }) => url === link.url)),
  );
  const form = useBookmarkForm(options, alsoSave);
  const { control } = form;
  const { stored, reason } = options.opening;

  return (
    <Screen
      title={stored ? t`Edit bookmark` : t`New bookmark`}
      closes
      onBack={navigation.goBack}
      scroll
      scrollRef={raising.scrollRef}
      actions={
        stored &&
        !stored.inTrash && (
          <IconButton
            icon="trash-can-outline"
            label={t`Delete`}
            onPress={() => void deleteBookmarks({ ids: [stored.id] }).then((deleted) => deleted && form.leave())}
          />
        )
      }
      footer={
        <>
          {form.failure && <Banner tone="error" text={form.failure} />}
          <Button label={t`Save`} onPress={form.save} />
        </>
      }
    >
      {options.shared && <AccountChips onChoose={(id) => void form.moveTo(id)} />}
      {reason && stored && (
        <StoredBanner
          stored={stored}
          detail={reason === 'carriedOver' ? t`What you entered has been added below.` : undefined}
        />
      )}
      <UrlField control={control} stored={stored} onEntered={form.page.lookUp} onEditKnown={form.editKnown} />
      <WithPicture control={control} stored={stored} fetched={form.page.picture}>
        <DraftText
          control={control}
          name="title"
          label={t`Title`}
          placeholder={form.page.fetching ? t`Reading the page…` : undefined}
        />
      </WithPicture>
      {otherLinks.length > 0 && (
        <OtherLinks control={control} links={otherLinks} ticked={alsoSave} onChange={setAlsoSave} />
      )}
      <ReadLaterSwitch control={control} remember={!stored} />
      <FilingFields control={control} raising={raising} id={stored?.id} />
      <DraftText control={control} name="description" label={t`Description`} multiline />
    </Screen>
  );
}

const DraftText = memo(function DraftText({
  control,
  name,
  ...input
}: TextFieldProps & { control: DraftControl; name: 'title' | 'description' }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...input}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
});
