import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Directed, DirectionContext } from './src/components/Direction';
import { OpenSheets } from './src/components/OpenSheets';
import { Splash } from './src/components/Splash';
import { DOUBLE_TAP_MS, TapGuard } from './src/components/TapGuard';
import { ThemeProvider } from './src/components/ThemeProvider';
import { useForegroundRefresh } from './src/hooks/app/useForegroundRefresh';
import { useLoadedStore } from './src/hooks/app/useLoadedStore';
import { createI18n } from './src/hooks/language/createI18n';
import { createFormat, FormatContext } from './src/hooks/language/useFormat';
import { useChosenLocale } from './src/hooks/language/useLocale';
import { rowOf } from './src/hooks/settings/rules/languages';
import type { Services } from './src/hooks/store/Services';
import { RootStack } from './src/routes/RootStack';
import { Sheets } from './src/routes/Sheets';

function Running({ children }: { children: ReactNode }): ReactElement {
  useForegroundRefresh();
  const locale = useChosenLocale();
  const i18n = useMemo(() => createI18n(locale), [locale]);
  const format = useMemo(() => createFormat(i18n.t, locale), [i18n, locale]);
  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext value={format}>
        <DirectionContext value={rowOf(locale.language).isRightToLeft ? 'rtl' : 'ltr'}>
          <Directed language={locale.language}>{children}</Directed>
        </DirectionContext>
      </FormatContext>
    </I18nextProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const store = useLoadedStore(services);
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        {store ? (
          <Provider store={store}>
            <Running>
              <TapGuard holdMs={DOUBLE_TAP_MS}>
                <OpenSheets>
                  <RootStack />
                  <Sheets />
                </OpenSheets>
              </TapGuard>
            </Running>
          </Provider>
        ) : (
          <Splash />
        )}
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
