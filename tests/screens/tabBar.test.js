import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '../../src/components/theme/ThemeProvider';
import { createTranslate } from '../../src/hooks/language/createTranslate';
import { ENGLISH } from '../../src/hooks/language/localeOf';
import { TranslateContext } from '../../src/hooks/language/useTranslate';
import { TabBar } from '../../src/routes/TabBar';

test('the tab bar keeps clear of the system’s bars on every side', () => {
  render(
    <TranslateContext value={createTranslate(ENGLISH)}>
      <ThemeProvider>
        <TabBar state={{ routes: [] }} insets={{ left: 40, right: 30, bottom: 20 }} />
      </ThemeProvider>
    </TranslateContext>,
  );
  expect(screen.root).toHaveStyle({ paddingLeft: 40, paddingRight: 30, paddingBottom: 20 });
});
