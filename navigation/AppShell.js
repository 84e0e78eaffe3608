import {useFonts} from 'expo-font';
import {useEffect} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {ModalLayer} from '../components/popups/ModalLayer';
import {SnackbarProvider} from '../components/popups/SnackbarProvider';
import {ErrorBoundary} from '../components/states/ErrorBoundary';
import {useSession, useSessionStatus} from '../data/session/SessionContext';
import {useUser} from '../data/users';
import {useServices} from '../services/ServicesContext';
import {FONT_ASSETS} from '../styles/fonts';
import {darkTheme, lightTheme} from '../styles/theme';
import {CenteredNavigation} from './CenteredNavigation';
import {NotificationScheduler} from './NotificationScheduler';

/** Keeps the launch screen until the fonts and the member's appearance have loaded. */
export function AppShell({Navigation = CenteredNavigation}) {
  const {crashReporter, setNativeAppearance, splashScreen} = useServices();
  const session = useSession();
  const sessionStatus = useSessionStatus();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const systemAppearance = useColorScheme();
  const {data: appearance = 'system', isLoading} = useUser({
    select: (user) => user?.appearance,
    throwOnError: false,
  });
  const isDark =
    (appearance === 'system' ? systemAppearance : appearance) === 'dark';
  const isReady =
    (areFontsLoaded || Boolean(fontError)) &&
    sessionStatus !== 'starting' &&
    !isLoading;

  useEffect(() => {
    // A browser has no such service.
    setNativeAppearance?.(appearance);
  }, [appearance, setNativeAppearance]);

  useEffect(() => {
    if (isReady) {
      splashScreen.hide();
    }
  }, [isReady, splashScreen]);

  if (!isReady) {
    return null;
  }

  // The key unmounts open sheets together with the account that they belong to.
  return (
    <PaperProvider
      key={session?.userId}
      theme={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary onError={crashReporter.recordError}>
        <NotificationScheduler />
        <SnackbarProvider>
          <ModalLayer>
            <Navigation />
          </ModalLayer>
        </SnackbarProvider>
      </ErrorBoundary>
    </PaperProvider>
  );
}
