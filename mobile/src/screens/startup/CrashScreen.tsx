import { StatusBar } from 'expo-status-bar';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Page } from '../../components/layout/Page';
import { DEFAULT_THEME_NAME } from '../../theme/buildTheme';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { useSystemColorScheme } from '../../theme/useSystemColorScheme';

/** Depends on no stored data, as that may be what failed. */
export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <ThemeProvider name={DEFAULT_THEME_NAME} colorScheme={useSystemColorScheme()}>
      <StatusBar style="auto" />
      <Page>
        <EmptyState
          pose="sleep"
          title="Something went wrong"
          message="Everything you saved is still here. If this keeps happening, check that this device has free space."
        >
          <Button label="Try again" icon="refresh" onPress={onRetry} />
        </EmptyState>
      </Page>
    </ThemeProvider>
  );
}
