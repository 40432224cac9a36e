import type { TextStyle } from 'react-native';

export const fontFamilies = {
  serif: 'Fraunces_400Regular',
  serifSemiBold: 'Fraunces_600SemiBold',
  sans: 'Inter_400Regular',
  sansMedium: 'Inter_500Medium',
  sansSemiBold: 'Inter_600SemiBold',
  monospaceBold: 'CourierPrime_700Bold',
} as const;

export const typography = {
  title: { fontFamily: fontFamilies.serifSemiBold, fontSize: 34, lineHeight: 40, letterSpacing: -0.4 },
  memoryTitle: { fontFamily: fontFamilies.serifSemiBold, fontSize: 27, lineHeight: 33, letterSpacing: -0.2 },
  heading: { fontFamily: fontFamilies.serifSemiBold, fontSize: 22, lineHeight: 28 },
  cardTitle: { fontFamily: fontFamilies.serifSemiBold, fontSize: 18, lineHeight: 23 },
  rowTitle: { fontFamily: fontFamilies.serifSemiBold, fontSize: 16, lineHeight: 21 },
  note: { fontFamily: fontFamilies.serif, fontSize: 17, lineHeight: 26 },
  cardNote: { fontFamily: fontFamilies.serif, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fontFamilies.sans, fontSize: 16, lineHeight: 22 },
  subtitle: { fontFamily: fontFamilies.sans, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.sansMedium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.sans, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.sansSemiBold, fontSize: 13, lineHeight: 18 },
  button: { fontFamily: fontFamilies.sansSemiBold, fontSize: 17, lineHeight: 22 },
  compactButton: { fontFamily: fontFamilies.sansSemiBold, fontSize: 15, lineHeight: 20 },
  tabLabel: { fontFamily: fontFamilies.sansMedium, fontSize: 11, lineHeight: 14 },
  sectionLabel: {
    fontFamily: fontFamilies.sansSemiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
  badge: {
    fontFamily: fontFamilies.monospaceBold,
    fontSize: 12,
    lineHeight: 14,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
