import type { ReactNode } from 'react';
import type { IconName } from '../../../components/display/Icon';
import type { ColorName } from '../../../theme/buildTheme';

/** Only an `available` tile is raised and can be pressed. */
export type TileAppearance = 'available' | 'pending' | 'done' | 'greyed';

export interface TileStatus {
  text: string;
  icon: IconName;
  /** Defaults to the hue of the tile's icon. */
  color?: ColorName;
}

export interface TileContentProps {
  icon: string;
  title: string;
  amount: number;
  appearance: TileAppearance;
  statuses: TileStatus[];
  /** From 0 to 1. */
  progress?: number;
  /** Drawn as a button, although the whole tile is the target. */
  actionLabel?: string;
}

export interface TileLayoutProps extends TileContentProps {
  accessibilityLabel: string;
  isDisabled: boolean;
  onPress: () => void;
  /** Rendered outside the tile's own button, because a screen reader cannot reach a nested one. */
  secondaryButtons: ReactNode;
}

export function getTileTextColor(appearance: TileAppearance): ColorName {
  return appearance === 'available' ? 'text' : 'textSecondary';
}
