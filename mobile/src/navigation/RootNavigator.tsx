import { StatusBar } from 'expo-status-bar';
import { useSnackbar } from '../components/snackbar/SnackbarContext';
import { SnackbarProvider } from '../components/snackbar/SnackbarProvider';
import { useSession } from '../queries/account';
import { useChildMode } from '../queries/childMode';
import { useDeviceSettings } from '../queries/deviceSettings';
import { describeError } from '../queries/errors';
import { FamilyProvider, useFamilyRecordsQuery, type FamilyRecords } from '../queries/FamilyProvider';
import { useWriteErrorListener } from '../queries/queryClient';
import { useHasSynced } from '../queries/sync';
import { FirstSyncScreen } from '../screens/sync/FirstSyncScreen';
import { ForeignChangesScreen } from '../screens/sync/ForeignChangesScreen';
import { DEFAULT_THEME_NAME } from '../theme/buildTheme';
import { ThemeProvider } from '../theme/ThemeProvider';
import { useSystemColorScheme } from '../theme/useSystemColorScheme';
import { AuthNavigator } from './AuthNavigator';
import { ChildModeNavigator } from './ChildModeNavigator';
import { FamilySetupNavigator } from './FamilySetupNavigator';
import { ParentNavigator } from './ParentNavigator';
import { selectFlow, type Flow } from './selectFlow';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

function FlowContent({ flow, records }: { flow: Flow; records: FamilyRecords | null }) {
  const childMode = useChildMode();
  const { showSnackbar } = useSnackbar();
  useWriteErrorListener((error) => showSnackbar({ message: describeError(error), tone: 'danger' }));

  if (flow === 'auth') return <AuthNavigator />;
  if (flow === 'familySetup') return <FamilySetupNavigator />;
  if (flow === 'foreignChanges') return <ForeignChangesScreen />;
  if (flow === 'firstSync' || !records) return <FirstSyncScreen />;
  return (
    <FamilyProvider records={records}>
      {childMode ? <ChildModeNavigator childMode={childMode} /> : <ParentNavigator />}
    </FamilyProvider>
  );
}

export function RootNavigator() {
  const session = useSession();
  const isInChildMode = useChildMode() !== null;
  const { appearance } = useDeviceSettings();
  const systemColorScheme = useSystemColorScheme();
  const { data: records, error: recordsError } = useFamilyRecordsQuery();
  const { data: hasSynced, error: syncStateError } = useHasSynced();

  const readError = recordsError ?? syncStateError;
  if (readError) throw readError;
  if (records === undefined || hasSynced === undefined) return null;

  const flow = selectFlow({ ...session, isInChildMode, hasSynced });
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  return (
    <ThemeProvider name={records?.family.theme ?? DEFAULT_THEME_NAME} colorScheme={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {/* The key discards a parent's navigation state and Undo snackbar when child mode starts. */}
      <SnackbarProvider key={flow}>
        <ThemedNavigationContainer>
          <FlowContent flow={flow} records={records} />
        </ThemedNavigationContainer>
      </SnackbarProvider>
    </ThemeProvider>
  );
}
