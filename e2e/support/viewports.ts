export const VIEWPORTS = {
  '320': { width: 320, height: 568 },
  '390': { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};

export type ViewportName = keyof typeof VIEWPORTS;

/** The status bar and home indicator of the iPhone or iPad that has each viewport. */
export const SAFE_AREA_INSETS: Record<ViewportName, { top: number; bottom: number }> = {
  '320': { top: 20, bottom: 0 },
  '390': { top: 47, bottom: 34 },
  tablet: { top: 24, bottom: 20 },
  landscape: { top: 24, bottom: 20 },
};
