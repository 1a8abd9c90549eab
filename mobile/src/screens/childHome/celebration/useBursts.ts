import { useRef } from 'react';
import { type View } from 'react-native';
import { useStore } from 'zustand';
import type { Transaction } from '../../../domain/entities';
import { useChildHome } from '../ChildHomeProvider';

/** `playBurst` plays a burst from the centre of the view that has `anchorRef`. The teen display has none. */
export function useBurstAnchor() {
  const { overlayStore, displayMode } = useChildHome();
  const anchorRef = useRef<View>(null);

  function playBurst(transaction: Transaction) {
    if (displayMode === 'teen') return;
    anchorRef.current?.measure((_x, _y, width, height, pageX, pageY) =>
      overlayStore.getState().addBurst({ transaction, x: pageX + width / 2, y: pageY + height / 2 }),
    );
  }

  return { anchorRef, playBurst };
}

/** Undefined while no burst is playing. */
export function useLatestBurstId(): string | undefined {
  return useStore(useChildHome().overlayStore, ({ bursts }) => bursts.at(-1)?.transaction.id);
}
