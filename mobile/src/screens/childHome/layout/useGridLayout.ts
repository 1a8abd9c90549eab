import { useWindowDimensions } from 'react-native';
import type { DisplayMode } from '../../../domain/entities';
import { LAYOUT } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { useIsTablet } from '../../../theme/useIsTablet';
import { useChildHome } from '../ChildHomeProvider';

export const SIDEBAR_WIDTH = 380;

const MIN_WINDOW_WIDTH_FOR_SIDEBAR = 900;
const TABLET_TILE_SCALE = 1.25;
/** Tiles have room for text up to this scale, and widen beyond it. */
const MAX_FITTING_FONT_SCALE = 1.2;

export const MIN_TILE_WIDTHS: Record<DisplayMode, number> = { preReader: 260, standard: 136, teen: 280 };

/** A tablet in landscape shows the header and the tabs beside the grid. */
export function useHasSidebar(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WINDOW_WIDTH_FOR_SIDEBAR && width > height;
}

/** True on a short phone or with large text, where a card above the grid would push every tile off screen. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < LAYOUT.regularMinHeight;
}

export function useGridLayout(minTileWidth: number) {
  const { spacing } = useTheme();
  const { displayMode } = useChildHome();
  const { width, fontScale } = useWindowDimensions();
  const isTablet = useIsTablet();
  const sidebarWidth = useHasSidebar() ? SIDEBAR_WIDTH : 0;

  const padding = isTablet ? spacing.xl : spacing.lg;
  const gap = displayMode === 'teen' ? spacing.sm : spacing.md;
  const gridWidth = width - sidebarWidth - 2 * padding;
  const tileScale = Math.max(isTablet ? TABLET_TILE_SCALE : 1, fontScale / MAX_FITTING_FONT_SCALE);
  const columnCount = Math.max(1, Math.floor((gridWidth + gap) / (minTileWidth * tileScale + gap)));
  return { columnCount, gap, padding };
}
