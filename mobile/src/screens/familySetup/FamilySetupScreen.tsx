import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Text } from '../../components/display/Text';
import { useRefreshMembership } from '../../queries/account';
import { DEFAULT_THEME_NAME } from '../../theme/buildTheme';
import { createStyles } from '../../theme/createStyles';
import { ThemeProvider, useTheme } from '../../theme/ThemeProvider';
import { SessionNotice } from '../auth/SessionNotice';
import { WelcomePage } from '../auth/WelcomePage';
import { AccountFooter } from './AccountFooter';
import { CreateFamilyForm } from './CreateFamilyForm';
import { JoinFamilyForm } from './JoinFamilyForm';

const HEADER_HEIGHT = 148;

const MODE_OPTIONS = [
  { value: 'create', label: 'New family' },
  { value: 'join', label: 'Join a family' },
] as const;

type Mode = (typeof MODE_OPTIONS)[number]['value'];

/** The screen takes on the theme being chosen. Both forms stay mounted, so that each keeps what was typed. */
export function FamilySetupScreen() {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const [mode, setMode] = useState<Mode>('create');
  const [themeName, setThemeName] = useState(DEFAULT_THEME_NAME);
  const { mutate: refreshMembership } = useRefreshMembership();

  // The parent may have a family by now, from another device or from a request whose response was lost.
  useEffect(() => refreshMembership(), [refreshMembership]);

  return (
    <ThemeProvider name={themeName} colorScheme={colorScheme}>
      <WelcomePage
        headerHeight={HEADER_HEIGHT}
        header={
          <Text role="heading" variant="screenTitle" color="onScene" style={styles.title}>
            Set up your family
          </Text>
        }
      >
        <SessionNotice />
        <SegmentedControl
          accessibilityLabel="Family setup"
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
        />
        <View style={mode === 'create' ? styles.form : styles.hiddenForm}>
          <CreateFamilyForm themeName={themeName} onThemeChange={setThemeName} />
        </View>
        <View style={mode === 'join' ? styles.form : styles.hiddenForm}>
          <JoinFamilyForm />
        </View>
        <AccountFooter />
      </WelcomePage>
    </ThemeProvider>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  title: { maxWidth: '60%' },
  form: { gap: spacing.lg },
  hiddenForm: { display: 'none' },
}));
