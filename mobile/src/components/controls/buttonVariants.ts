import type { ColorName } from '../../theme/buildTheme';
import { useTheme } from '../../theme/ThemeProvider';

export type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'danger' | 'text' | 'dangerText' | 'onScene';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surfaceVariant' },
  tinted: { foreground: 'primary', background: 'primaryTint' },
  danger: { foreground: 'onDanger', background: 'danger' },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'danger' },
  onScene: { foreground: 'onScene', background: 'sceneControl' },
};

interface ButtonColors {
  foreground: ColorName;
  backgroundColor: string | undefined;
}

/** A disabled button keeps AA contrast, because its label often states why it is disabled. */
export function useButtonColors(variant: ButtonVariant, isDisabled = false): ButtonColors {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  if (isDisabled) return { foreground: 'textSecondary', backgroundColor: background && colors.border };
  return { foreground, backgroundColor: background && colors[background] };
}
