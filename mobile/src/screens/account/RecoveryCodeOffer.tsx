import { useEffect } from 'react';
import { OfferCard } from '../../components/layout/OfferCard';
import { useParentNavigation } from '../../navigation/types';
import { useParent, useRefreshParent } from '../../queries/account';
import { useDeviceSettings, useUpdateDeviceSettings } from '../../queries/deviceSettings';
import { useCurrentMinute } from '../../queries/time';

const MIN_ACCOUNT_AGE_MS = 24 * 60 * 60 * 1000;

/** Offers a recovery code to an account that is over a day old and has none. */
export function RecoveryCodeOffer() {
  const navigation = useParentNavigation();
  const parent = useParent();
  const { isRecoveryOfferDismissed } = useDeviceSettings();
  const updateDeviceSettings = useUpdateDeviceSettings();
  const { mutate: refreshParent } = useRefreshParent();
  const now = useCurrentMinute();

  const isDue =
    !parent.hasRecoveryCode &&
    !isRecoveryOfferDismissed &&
    now - Date.parse(parent.createdAt) >= MIN_ACCOUNT_AGE_MS;

  // Another device may have created a code, which sync does not report. Offline, the stored answer stands.
  useEffect(() => {
    if (isDue) refreshParent();
  }, [isDue, refreshParent]);

  if (!isDue) return null;
  return (
    <OfferCard
      icon="key"
      hue="gold"
      title="Save a recovery code"
      paragraphs={["It's the only way to reset your password if you forget it."]}
      acceptLabel="Get my code"
      declineLabel="No thanks"
      onAccept={() => navigation.navigate('RecoveryCode')}
      onDecline={() => updateDeviceSettings.mutate({ isRecoveryOfferDismissed: true })}
    />
  );
}
