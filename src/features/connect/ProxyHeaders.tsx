import { Trans, useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { headerProblem, MAX_PROXY_HEADERS, type HeaderRow } from '@/core';
import { Button, Card, GUTTER, IconButton, Text, TextField } from '@/ui';
import { HEADER_PROBLEMS } from './wording';

interface Props {
  rows: HeaderRow[];
  onChange(rows: HeaderRow[]): void;
  showProblems: boolean;
}

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

export function ProxyHeaders({ rows, onChange, showProblems }: Props): ReactNode {
  const { t } = useLingui();
  const change = (index: number, part: Partial<HeaderRow>): void =>
    onChange(rows.map((row, at) => (at === index ? { ...row, ...part } : row)));
  return (
    <>
      {rows.map(({ name, value }, index) => {
        const number = index + 1;
        const problem = showProblems ? headerProblem(rows, index) : null;
        const error = problem && t(HEADER_PROBLEMS[problem]);
        const inValue = problem === 'valueMissing' || problem === 'valueInvalid';
        return (
          <Card key={index} style={styles.header}>
            <TextField
              {...VERBATIM}
              label={t`Header ${number} name`}
              value={name}
              onChangeText={(text) => change(index, { name: text })}
              error={inValue ? null : error}
              trailing={
                <IconButton
                  icon="close"
                  label={t`Remove header ${number}`}
                  onPress={() => onChange(rows.filter((_, at) => at !== index))}
                />
              }
            />
            <TextField
              {...VERBATIM}
              secureTextEntry
              label={t`Header ${number} value`}
              value={value}
              onChangeText={(text) => change(index, { value: text })}
              error={inValue ? error : null}
            />
          </Card>
        );
      })}
      {rows.length > 0 && (
        <Text variant="detail">
          <Trans>Headers are kept in secure storage and sent to this server only.</Trans>
        </Text>
      )}
      {rows.length < MAX_PROXY_HEADERS && (
        <View style={styles.add}>
          <Button
            mode="text"
            icon="plus"
            label={t`Add a header for an access proxy`}
            onPress={() => onChange([...rows, { name: '', value: '' }])}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { padding: GUTTER, gap: GUTTER },
  add: { alignItems: 'flex-start', marginStart: -8, marginVertical: -8 },
});
