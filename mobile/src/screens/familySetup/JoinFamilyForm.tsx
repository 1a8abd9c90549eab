import { z } from 'zod';
import { Text } from '../../components/display/Text';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useJoinFamily } from '../../queries/account';
import { createStyles } from '../../theme/createStyles';
import { InviteCodeField } from '../forms/credentialFields';
import { inviteCodeSchema } from '../forms/credentialSchemas';
import { useRequestForm } from '../forms/useRequestForm';

const joinSchema = z.object({ inviteCode: inviteCodeSchema });

export function JoinFamilyForm() {
  const styles = useStyles();
  const joinFamily = useJoinFamily();
  const form = useRequestForm({
    schema: joinSchema,
    defaultValues: { inviteCode: '' },
    fieldErrors: { invalid_invite_code: { name: 'inviteCode' } },
    onSubmit: ({ inviteCode }) => joinFamily.mutateAsync(inviteCode),
  });

  return (
    <>
      <Text color="textSecondary">
        Has another parent already set things up? Ask them for the invite code in their Settings.
      </Text>
      <InviteCodeField
        control={form.control}
        name="inviteCode"
        maxFontSizeMultiplier={1.3}
        returnKeyType="join"
        onSubmitEditing={form.submitForm}
        style={styles.code}
      />
      <SubmitButton label="Join family" form={form} />
    </>
  );
}

const useStyles = createStyles(({ textStyles, touchSize }) => ({
  code: {
    minHeight: touchSize.child,
    fontFamily: textStyles.label.fontFamily,
    fontSize: textStyles.sheetTitle.fontSize,
    letterSpacing: 3,
    textAlign: 'center',
  },
}));
