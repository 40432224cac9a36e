import { type ColorScheme, colorsByScheme, gradients, type ThemeColors } from './colors';
import { fontFamilies, typography } from './typography';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  iconGap: 12,
  card: 16,
  screen: 20,
  section: 32,
} as const;

export const radii = { stamp: 4, field: 14, card: 16, pill: 22, group: 24, button: 28, sheet: 32 } as const;

export const sizes = { touchTarget: 44, button: 56, addButton: 62, tabBar: 64, tabBarFade: 96 } as const;

export const motion = {
  fadeDurationMs: 200,
  pageDurationMs: 320,
  sheetSpring: { damping: 36, stiffness: 420, mass: 1 },
  dialSpring: { damping: 26, stiffness: 95, mass: 0.55 },
} as const;

/** Values for the `boxShadow` style. */
type ThemeShadows = Record<'card' | 'control' | 'raised' | 'floating' | 'print' | 'inset', string>;

function createShadows(shadowColor: string, edgeColor: string): ThemeShadows {
  const topEdge = `inset 0 1px 0 ${edgeColor}`;
  return {
    card: `${topEdge}, 0 1px 2px ${shadowColor}, 0 8px 16px -6px ${shadowColor}`,
    control: `${topEdge}, 0 1px 3px ${shadowColor}`,
    raised: `0 2px 3px ${shadowColor}, 0 8px 14px -4px ${shadowColor}`,
    floating: `0 2px 4px ${shadowColor}, 0 12px 22px -2px ${shadowColor}`,
    print: `0 1px 2px ${shadowColor}, 0 4px 8px -1px ${shadowColor}`,
    inset: `inset 0 1px 3px ${shadowColor}, 0 1px 0 ${edgeColor}`,
  };
}

const sharedTokens = { gradients, fontFamilies, typography, spacing, radii, sizes, motion };

export type Theme = typeof sharedTokens & {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  shadows: ThemeShadows;
};

export const themes: Record<ColorScheme, Theme> = {
  light: {
    ...sharedTokens,
    colorScheme: 'light',
    colors: colorsByScheme.light,
    shadows: createShadows('rgba(60, 38, 12, 0.22)', 'rgba(255, 255, 255, 0.8)'),
  },
  dark: {
    ...sharedTokens,
    colorScheme: 'dark',
    colors: colorsByScheme.dark,
    shadows: createShadows('rgba(0, 0, 0, 0.5)', 'rgba(255, 240, 210, 0.1)'),
  },
};
