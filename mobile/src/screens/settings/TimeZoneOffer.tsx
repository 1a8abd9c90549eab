import { OfferCard } from '../../components/layout/OfferCard';
import { useSnackbar } from '../../components/snackbar/SnackbarContext';
import { useDeviceSettings, useUpdateDeviceSettings } from '../../queries/deviceSettings';
import { useFamily, useUpdateFamily } from '../../queries/family';
import { formatTimeZone, isSameTimeZone } from './timeZones';
import { useDeviceTimeZone } from './useDeviceTimeZone';

/** Offers to move the family to the phone's time zone, once per zone that the phone enters. */
export function TimeZoneOffer() {
  const { timeZone } = useFamily();
  const deviceTimeZone = useDeviceTimeZone();
  const { acknowledgedTimeZone } = useDeviceSettings();
  const updateDeviceSettings = useUpdateDeviceSettings();
  const updateFamily = useUpdateFamily();
  const { showSnackbar } = useSnackbar();

  if (deviceTimeZone === null || deviceTimeZone === acknowledgedTimeZone) return null;
  if (isSameTimeZone(deviceTimeZone, timeZone)) return null;

  const deviceCity = formatTimeZone(deviceTimeZone);
  const familyCity = formatTimeZone(timeZone);
  const acknowledgeZone = () => updateDeviceSettings.mutate({ acknowledgedTimeZone: deviceTimeZone });

  function handleSwitched(): void {
    acknowledgeZone();
    showSnackbar({ message: `Your family is now on ${deviceCity} time` });
  }

  return (
    <OfferCard
      icon="earth"
      hue="blue"
      title={`Switch to ${deviceCity} time?`}
      paragraphs={[`This device is on ${deviceCity} time, but your family's day follows ${familyCity}.`]}
      acceptLabel="Switch"
      declineLabel={`Keep ${familyCity}`}
      onAccept={() => updateFamily.mutate({ timeZone: deviceTimeZone }, { onSuccess: handleSwitched })}
      onDecline={acknowledgeZone}
    />
  );
}
