import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ChildAvatar } from '../../../components/display/ChildAvatar';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card } from '../../../components/layout/Card';
import { getAge } from '../../../domain/age';
import { useToday } from '../../../queries/time';
import { createStyles } from '../../../theme/createStyles';
import { useBirthYear, type ChildForm } from './childForm';
import { PinPictureGuide } from './PinPictureGuide';

interface ProfileFieldsProps {
  form: ChildForm;
  isNewChild: boolean;
}

export function ProfileFields({ form: { control, setFocus }, isNewChild }: ProfileFieldsProps) {
  const styles = useStyles();
  const today = useToday();
  const [avatarId, color] = useWatch({ control, name: ['avatarId', 'color'] });
  const birthYear = useBirthYear(control);

  return (
    <Card>
      <View style={styles.row}>
        <ChildAvatar child={{ avatarId, color }} size={74} />
        <View style={styles.field}>
          <FormTextField
            control={control}
            name="name"
            label="Name"
            autoFocus={isNewChild}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('birthYear')}
          />
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.field}>
          <FormTextField
            control={control}
            name="birthYear"
            label="Birth year"
            hint={
              birthYear === undefined ? 'To suggest tasks' : `Age ${getAge({ birthYear }, today)} this year`
            }
            inputMode="numeric"
            autoComplete="off"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('pin')}
          />
        </View>
        <View style={styles.field}>
          <FormTextField
            isSecret
            control={control}
            name="pin"
            label={isNewChild ? 'PIN' : 'New PIN'}
            hint={isNewChild ? '4 digits of their own' : 'Leave empty to keep it'}
            inputMode="numeric"
            autoComplete="off"
            returnKeyType="done"
          />
        </View>
      </View>
      {birthYear !== undefined && <PinPictureGuide control={control} birthYear={birthYear} />}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: 140, minWidth: 0 },
}));
