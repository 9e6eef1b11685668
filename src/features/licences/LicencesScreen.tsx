import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/features/common/Column';
import type { ScreenProps } from '@/features/common/routes';
import { ListRow, Screen, Sheet, Text, VirtualList } from '@/ui';
import notices from './notices.json';

type Notice = (typeof notices.packages)[number];

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>): ReactNode {
  const { t } = useLingui();
  const [opened, setOpened] = useState<Notice>();
  return (
    <Screen title={t`Open-source licences`} onBack={navigation.goBack}>
      <Column>
        <VirtualList
          data={notices.packages}
          keyExtractor={({ name, version }) => `${name} ${version}`}
          ListHeaderComponent={
            <Text tone="secondaryText" style={styles.introduction}>
              {t`Tassel is free software, built with the work of these projects. Choose one to read its licence.`}
            </Text>
          }
          renderItem={({ item }) => (
            <ListRow
              kind="link"
              title={item.name}
              detail={`${item.version} · ${item.licence}`}
              onPress={() => setOpened(item)}
            />
          )}
        />
      </Column>
      {opened && <LicenceSheet notice={opened} onDismiss={() => setOpened(undefined)} />}
    </Screen>
  );
}

function LicenceSheet({ notice, onDismiss }: { notice: Notice; onDismiss(): void }): ReactNode {
  const { t } = useLingui();
  const { name, licence, text } = notice;
  return (
    <Sheet padded title={name} subtitle={licence} onDismiss={onDismiss}>
      {/* Focusable, so that a keyboard can scroll it. */}
      <View tabIndex={0}>
        <Text variant="detail" tone="text" selectable>
          {notices.texts[text] || t`Released under the ${licence} licence.`}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ introduction: { paddingHorizontal: 16, paddingBottom: 8 } });
