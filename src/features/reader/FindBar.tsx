import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, IconButton, Text, TextField, useAnnouncement, useBackButton, useLargeText } from '@/ui';
import { useArticleEvents, type Channel } from './articleChannel';

export function FindBar({ channel, onClose }: { channel: Channel; onClose(): void }): ReactNode {
  const { t, i18n } = useLingui();
  const large = useLargeText();
  const [text, setText] = useState('');
  const [found, setFound] = useState({ count: 0, current: 0, more: false });
  const find = (sought: string, step = 0): void => channel.send({ type: 'find', text: sought, step });
  useArticleEvents(channel, (event) => {
    if (event.type === 'found') setFound(event);
    if (event.type === 'ready') find(text);
  });
  useEffect(() => () => channel.send({ type: 'find', text: '', step: 0 }), [channel]);
  useBackButton(onClose);

  const [done, total] = [i18n.number(found.current), i18n.number(found.count) + (found.more ? '+' : '')];
  const position = text.trim() && (found.count > 0 ? t`${done} of ${total}` : t`None`);
  useAnnouncement(position);
  return (
    <View style={styles.bar}>
      <View style={[styles.field, large && styles.ownLine]}>
        <TextField
          label={t`Find in page`}
          hideLabel
          placeholder={t`Find`}
          value={text}
          onChangeText={(typed) => {
            setText(typed);
            find(typed);
          }}
          onSubmitEditing={() => find(text, 1)}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          submitBehavior="submit"
          blurOnSubmit={false}
          trailing={
            <Text variant="detail" role="status" style={!!position && styles.position}>
              {position}
            </Text>
          }
        />
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="chevron-up"
          label={t`Previous match`}
          disabled={found.count < 2}
          onPress={() => find(text, -1)}
        />
        <IconButton
          icon="chevron-down"
          label={t`Next match`}
          disabled={found.count < 2}
          onPress={() => find(text, 1)}
        />
        <IconButton icon="close" label={t`Stop searching`} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingStart: GUTTER,
    paddingEnd: 4,
    paddingVertical: 6,
  },
  field: { flexGrow: 1, flexBasis: 140 },
  ownLine: { flexBasis: '100%', paddingEnd: 8 },
  buttons: { flexDirection: 'row' },
  position: { paddingEnd: GUTTER },
});
