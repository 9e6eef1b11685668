import { Trans, useLingui } from '@lingui/react/macro';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Keyboard, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { headerProblem, headersOf, parseServerAddress, type HeaderRow } from '@/core';
import { defaultServer } from '@/device/network/defaultServer';
import { accountName, serverName } from '@/features/account/accountName';
import type { ScreenProps } from '@/features/common/routes';
import { session, useSession } from '@/features/account/session';
import { UnrevokedNotices } from '@/features/account/UnrevokedNotices';
import { useShares } from '@/features/save/shares';
import { Banner, Button, DoubleTapShield, Screen, Text, TextField } from '@/ui';
import { Assurances } from './Assurances';
import { Hero } from './Hero';
import { Progress } from './Progress';
import { ProxyHeaders } from './ProxyHeaders';
import { cancelSignIn, startSignIn, useSignIn } from './signIn';
import { ADDRESS_PROBLEMS } from './wording';

/** Leaves the address in sight above a failure. */
const ROOM_ABOVE_FAILURE = 140;

const rowsOf = (headers: Record<string, string> = {}): HeaderRow[] =>
  Object.entries(headers).map(([name, value]) => ({ name, value }));

export function ConnectScreen({ navigation, route }: ScreenProps<'Connect'>): ReactNode {
  const { t } = useLingui();
  const state = useSession();
  const [workspace] = useState(state.kind === 'connected' ? state.workspace : null);
  const returning = route.params?.adding ? null : workspace;
  const account = returning?.account;
  const { step, target } = useSignIn();
  const [editedAddress, setTyped] = useState<string>();
  const typed = editedAddress ?? target?.serverUrl ?? account?.serverUrl ?? defaultServer;
  const [editedHeaders, setHeaders] = useState<HeaderRow[]>();
  const [submitted, setSubmitted] = useState(false);
  const address = parseServerAddress(typed);
  // The stored headers are secrets of one server, and are not offered to another.
  const known = [target, account && { ...account, headers: session.headers() }];
  const headers =
    editedHeaders ?? rowsOf(known.find((place) => address.ok && place?.serverUrl === address.value)?.headers);
  const sharing = useShares(({ shares }) => shares.length > 0) && !workspace;
  const editing = step.kind === 'idle';
  const failure = editing && step.failure;
  const name = account && accountName(account);

  // Going back cancels. Where the screen is taken away instead, the sign-in goes on in a sheet.
  useEffect(() => navigation.addListener('beforeRemove', cancelSignIn), [navigation]);
  useEffect(() => () => useSignIn.setState({ hasScreen: false }), []);

  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const reveal = ({ nativeEvent }: LayoutChangeEvent): void =>
    scroller.current?.scrollTo({ y: nativeEvent.layout.y - ROOM_ABOVE_FAILURE });

  async function submit(): Promise<void> {
    setSubmitted(true);
    if (!address.ok || headers.some((_, index) => headerProblem(headers, index))) return;
    Keyboard.dismiss();
    setTyped(typed);
    const accountId = returning?.accountId ?? null;
    const connected = await startSignIn({ serverUrl: address.value, headers: headersOf(headers), accountId });
    // Another account has a navigator of its own.
    if (connected && session.overview().shownId === workspace?.accountId) navigation.goBack();
  }

  return (
    <Screen
      scroll
      scrollRef={scroller}
      {...(workspace && { title: account ? t`Reconnect` : t`Add account`, onBack: navigation.goBack })}
      footer={
        editing ? (
          <Button label={t`Connect`} onPress={submit} />
        ) : (
          <>
            <Button mode="outlined" label={t`Cancel`} onPress={cancelSignIn} />
            <DoubleTapShield />
          </>
        )
      }
    >
      {name ? (
        <Text tone="secondaryText">
          <Trans>Sign in again as {name}. Your bookmarks and pending changes stay on this phone.</Trans>
        </Text>
      ) : workspace ? (
        <Text tone="secondaryText">
          {t`Each account keeps its own bookmarks on this phone. For a second user of the same server, sign out of Nextcloud in your browser first.`}
        </Text>
      ) : (
        <Hero />
      )}
      {sharing && <Banner icon="share-variant-outline" text={t`What you shared will open once you have signed in`} />}
      {editing ? (
        <>
          {!workspace && <UnrevokedNotices />}
          <TextField
            label={t`Server address`}
            icon="server-outline"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => void submit()}
            error={submitted && !address.ok ? t(ADDRESS_PROBLEMS[address.problem]) : null}
            hint={
              address.ok && address.value.startsWith('http:')
                ? t`Plain http is not encrypted. Use it only on a network that you trust.`
                : t`Where you open Nextcloud, such as cloud.example.org`
            }
            inputMode="url"
            textContentType="URL"
            enterKeyHint="go"
            autoCapitalize="none"
            autoCorrect={false}
          />
          {failure && (
            <View onLayout={reveal}>
              <Banner tone="error" text={t(failure.title)} detail={t(failure.cause)} />
            </View>
          )}
          <ProxyHeaders rows={headers} onChange={setHeaders} showProblems={submitted} />
        </>
      ) : (
        <Progress step={step} server={address.ok ? serverName(address.value) : typed} />
      )}
      <Assurances />
    </Screen>
  );
}
