import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { ThemeProvider } from '../../src/components/ThemeProvider';
import { createI18n } from '../../src/hooks/language/createI18n';
import { ENGLISH } from '../../src/hooks/language/localeOf';
import { TabBar } from '../../src/routes/TabBar';

test('the tab bar keeps clear of the system’s bars on every side', () => {
  render(
    <I18nextProvider i18n={createI18n(ENGLISH)}>
      <ThemeProvider>
        <TabBar state={{ routes: [] }} insets={{ left: 40, right: 30, bottom: 20 }} />
      </ThemeProvider>
    </I18nextProvider>,
  );
  expect(screen.root).toHaveStyle({ paddingLeft: 40, paddingRight: 30, paddingBottom: 20 });
});
