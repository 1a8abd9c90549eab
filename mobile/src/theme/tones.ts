import type { ColorName } from './buildTheme';

export type Tone = 'success' | 'warning' | 'danger' | 'primary' | 'neutral';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
};
