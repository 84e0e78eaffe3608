import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {VersePreviewProvider} from './components/text/VersePreviewContext';
import {SessionProvider} from './data/session/SessionContext';
import {AppShell} from './navigation/AppShell';
import {ServicesContext} from './services/ServicesContext';

/**
 * `services` holds everything that touches the device or a vendor. `Navigation`
 * replaces the member's screens.
 */
export function App({services, Navigation}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <SessionProvider>
              <VersePreviewProvider>
                <AppShell Navigation={Navigation} />
              </VersePreviewProvider>
            </SessionProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
