import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { useAppFonts } from './theme/useAppFonts';

export function App({ services }: { services: Services }) {
  const areFontsReady = useAppFonts();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>{areFontsReady && <Text>Tallyberry</Text>}</ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
