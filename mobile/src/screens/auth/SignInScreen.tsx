import { useWindowDimensions } from 'react-native';
import { Text } from '../../components/display/Text';
import type { AuthScreenProps } from '../../navigation/types';
import { useSession } from '../../queries/account';
import { createStyles } from '../../theme/createStyles';
import { SignOutButton } from '../account/SignOutButton';
import { CredentialsForm } from './CredentialsForm';
import { SessionNotice } from './SessionNotice';
import { WelcomePage } from './WelcomePage';

/** The header takes the height that the form leaves, within this range. */
const HEADER_HEIGHT = { min: 168, max: 400 };
const FORM_HEIGHT = 540;

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const styles = useStyles();
  const { parent } = useSession();
  const availableHeight = useWindowDimensions().height - FORM_HEIGHT;

  return (
    <WelcomePage
      headerHeight={Math.min(Math.max(availableHeight, HEADER_HEIGHT.min), HEADER_HEIGHT.max)}
      header={
        <>
          <Text role="heading" variant="display" color="onScene" style={styles.appName}>
            Tallyberry
          </Text>
          <Text variant="button" color="onScene">
            {'Small jobs.\nProud kids.'}
          </Text>
        </>
      }
    >
      <SessionNotice />
      <CredentialsForm
        onForgotPassword={(email) => navigation.navigate('ForgotPassword', { email })}
        onOpenPrivacy={() => navigation.navigate('Privacy')}
      />
      {/* An ended session leaves the family's data on the device, even if its account no longer exists. */}
      {parent && <SignOutButton />}
    </WelcomePage>
  );
}

const useStyles = createStyles(() => ({
  appName: { fontSize: 42, lineHeight: 50 },
}));
