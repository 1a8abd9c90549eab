import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../controls/Button';
import { InfoCard, type InfoCardProps } from './InfoCard';

interface OfferCardProps extends InfoCardProps {
  acceptLabel: string;
  declineLabel: string;
  onAccept: () => void;
  onDecline: () => void;
}

/** A suggestion on the Dashboard. Its buttons are quiet, so that it does not compete with approvals. */
export function OfferCard({ acceptLabel, declineLabel, onAccept, onDecline, ...cardProps }: OfferCardProps) {
  const styles = useStyles();
  return (
    <InfoCard {...cardProps}>
      <View style={styles.buttons}>
        <Button
          label={declineLabel}
          variant="secondary"
          size="medium"
          onPress={onDecline}
          style={styles.button}
        />
        <Button label={acceptLabel} variant="tinted" size="medium" onPress={onAccept} style={styles.button} />
      </View>
    </InfoCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
}));
