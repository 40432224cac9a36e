import type { ThemeColors } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

const colorKeyByTone = {
  primary: 'textPrimary',
  secondary: 'textSecondary',
  accent: 'accent',
  success: 'success',
  inverse: 'textInverse',
  inverseSecondary: 'textInverseSecondary',
  highlight: 'highlight',
  onBrass: 'textOnBrass',
  onPrint: 'textOnPrint',
} as const satisfies Record<string, keyof ThemeColors>;

/** The colour role of text or an icon. `inverse`, `inverseSecondary` and `highlight` are for enamel. */
export type Tone = keyof typeof colorKeyByTone;

export function useToneColor(tone: Tone): string {
  return useTheme().colors[colorKeyByTone[tone]];
}
