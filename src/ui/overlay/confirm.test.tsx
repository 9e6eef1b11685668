import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { act, render, screen } from '@testing-library/react-native';
import { ThemeRoot } from '../ThemeRoot';
import { confirm } from './confirm';
import { OverlayHost } from './OverlayHost';

i18n.loadAndActivate({ locale: 'en', messages: {} });

const account = (id) => (
  <I18nProvider i18n={i18n}>
    <ThemeRoot scheme="light">
      <OverlayHost key={id}>{null}</OverlayHost>
    </ThemeRoot>
  </I18nProvider>
);

test('a question is not carried over to another account', async () => {
  await render(account(1));
  let answer;
  await act(() => void (answer = confirm({ title: 'Sign out?', confirmLabel: 'Sign out' })));
  await screen.findByText('Sign out?');
  await screen.rerender(account(2));
  expect(screen.queryByText('Sign out?')).toBeNull();
  expect(await answer).toBe(false);
});
