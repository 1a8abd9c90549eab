import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigator } from './navigation/RootNavigator';
import { RuntimeProvider } from './runtime/RuntimeProvider';
import { useRuntimeLoader } from './runtime/useRuntimeLoader';
import { CrashScreen } from './screens/startup/CrashScreen';
import { ErrorBoundary } from './screens/startup/ErrorBoundary';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { NEUTRAL_COLORS } from './theme/palette';
import { useAppFonts } from './theme/useAppFonts';
import { useSystemColorScheme } from './theme/useSystemColorScheme';

export function App({ services }: { services: Services }) {
  const areFontsReady = useAppFonts();
  const colorScheme = useSystemColorScheme();
  const { runtime, hasFailed, retryLoading } = useRuntimeLoader(services);

  // The native splash screen stays until the first view is rendered.
  if (!areFontsReady || (!runtime && !hasFailed)) return null;

  return (
    // The splash screen's colour, which shows until the navigator has read the database.
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: NEUTRAL_COLORS[colorScheme].background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ErrorBoundary>
              {runtime ? (
                <RuntimeProvider runtime={runtime}>
                  <RootNavigator />
                </RuntimeProvider>
              ) : (
                <CrashScreen onRetry={retryLoading} />
              )}
            </ErrorBoundary>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
