import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ReadingStatus } from '@/core';
import { useReadingStatus, useWorkspace } from '@/features/account/workspace';
import { Banner } from '@/ui';

const REFUSALS: Record<NonNullable<ReadingStatus['refusal']>, MessageDescriptor> = {
  noAccess: msg`Your server doesn't let Tassel write files. In Nextcloud's security settings, allow file access for Tassel.`,
  noSpace: msg`Your Nextcloud storage is full.`,
  blocked: msg`A proxy or firewall in front of your server refuses Tassel's WebDAV requests.`,
};

/** Says why highlights don't travel between phones, if anything stops them that won't pass by itself. */
export function ReadingSyncNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useLingui();
  const { sync } = useWorkspace();
  const { refusal, newerFiles = 0, damagedFiles = 0 } = useReadingStatus() ?? {};
  if (!refusal && newerFiles + damagedFiles === 0) return null;

  return (
    <View style={style}>
      {refusal ? (
        <Banner
          icon="cloud-off-outline"
          text={t`New highlights and reading positions stay on this phone`}
          detail={t(REFUSALS[refusal])}
          actions={[{ label: t`Try again`, onPress: () => void sync.syncLightly() }]}
        />
      ) : (
        <Banner
          text={t`Highlights from another phone may be missing`}
          detail={
            newerFiles > 0
              ? t`It has a newer Tassel. Update this one to see them.`
              : plural(damagedFiles, {
                  one: "# file in your Nextcloud's .tassel folder is damaged. A phone that has its highlights sends them again.",
                  other:
                    "# files in your Nextcloud's .tassel folder are damaged. A phone that has their highlights sends them again.",
                })
          }
        />
      )}
    </View>
  );
}
