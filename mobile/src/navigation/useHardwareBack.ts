import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/ServicesContext';

/** While the caller is mounted, Android's Back button calls `onBack` instead of navigating. */
export function useHardwareBack(onBack: () => void): void {
  const { interceptBackButton } = useServices();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => interceptBackButton(() => handleBack()), [interceptBackButton]);
}
