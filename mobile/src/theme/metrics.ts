export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };
export const RADIUS = { small: 8, control: 12, card: 16, sheet: 24, childTile: 24, full: 999 };
export const TOUCH_SIZE = { icon: 44, control: 48, primaryAction: 56, child: 64 };
export const LAYOUT = {
  regularMinWidth: 350,
  regularMinHeight: 740,
  tabletMinWidth: 700,
  sheetMaxWidth: 520,
  formMaxWidth: 640,
  wideMaxWidth: 1080,
};
