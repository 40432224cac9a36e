export type ColorScheme = 'light' | 'dark';

/** Colours of physical materials, which are the same in both colour schemes. */
export const materialColors = {
  textInverse: '#F8EFD9',
  textInverseSecondary: '#BFD0C4',
  highlight: '#FFD27A',
  amber: '#E08A1E',
  brass: '#C9A24D',
  brassDark: '#8A6A24',
  textOnBrass: '#2B2118',
  enamel: '#24514B',
  enamelDark: '#0C211F',
  enamelInset: 'rgba(4, 16, 15, 0.45)',
  enamelBorder: 'rgba(248, 239, 217, 0.22)',
  lacquer: '#B23A20',
  print: '#FFFDF6',
  textOnPrint: '#5B4C3B',
  tape: 'rgba(226, 203, 140, 0.78)',
  vinyl: '#17140F',
  viewerBackground: '#0B0907',
  viewerControl: 'rgba(48, 41, 32, 0.85)',
};

export const gradients = {
  surfaceInverse: ['#24514B', '#0C211F'],
  tabBar: ['#264C44', '#152B27'],
  primaryButton: ['#F7E7B0', '#D6B25C', '#B58C35'],
  addButton: ['#C9553A', '#962E18'],
  destructiveButton: ['#B5432A', '#962E18'],
  knob: ['#FFFDF6', '#E6D9BC'],
} as const;

const lightColors = {
  ...materialColors,
  background: '#EFE6D2',
  backgroundShade: '#E6DABF',
  surface: '#FBF6EA',
  surfaceInset: '#E4D8BE',
  border: '#DCCFB2',
  borderStrong: '#BCA97F',
  textPrimary: '#2B2118',
  textSecondary: '#6A5B49',
  accent: '#A8341C',
  accentSurface: '#F8E4D8',
  success: '#24514B',
  switchTrack: '#24514B',
  scrim: 'rgba(43, 33, 24, 0.42)',
  category: {
    science: '#2F6F8F',
    art: '#A8501C',
    music: '#7B4B8A',
    sports: '#3F7345',
    history: '#6A5B49',
  },
};

export type ThemeColors = typeof lightColors;

const darkColors: ThemeColors = {
  ...materialColors,
  background: '#17130F',
  backgroundShade: '#120F0B',
  surface: '#302920',
  surfaceInset: '#100D0A',
  border: '#4A4030',
  borderStrong: '#6B5D45',
  textPrimary: '#F1E7D3',
  textSecondary: '#BBAC94',
  accent: '#F08A6C',
  accentSurface: '#3D241B',
  success: '#8FC596',
  switchTrack: '#3E8377',
  scrim: 'rgba(0, 0, 0, 0.55)',
  category: {
    science: '#7DB8D6',
    art: '#E8A06B',
    music: '#C59BD3',
    sports: '#8FC596',
    history: '#BBAC94',
  },
};

export const colorsByScheme: Record<ColorScheme, ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};
