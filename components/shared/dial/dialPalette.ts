/** The dial is the same brass and enamel object in both themes. */
export const DIAL_PALETTE = {
  brass: ['#F7E7B0', '#C9A24D', '#8A6A24', '#D8B766', '#7A5A1C'],
  brassLight: '#FFF3C9',
  brassEngraving: '#5C4312',
  brassLine: '#A8863A',
  ivory: ['#FFFBF0', '#E9DBB8'],
  enamel: ['#28584F', '#0D2421'],
  enamelLine: '#BFD0C4',
  ink: '#2B2118',
  inkSecondary: '#6A5B49',
  red: '#A8341C',
  pointer: ['#CC5133', '#962A14'],
  pointerEdge: '#66190A',
  hairline: '#E2593A',
  tick: '#D9731A',
  tickGlow: '#FFB43C',
  dot: '#FFD27A',
  dotGlow: '#FFBE4D',
  dotHighlight: '#FFF8E3',
  shadow: '#000000',
  /** January to December in the northern hemisphere. */
  seasons: [
    '#7C9CB8',
    '#86A9BC',
    '#9ABBA0',
    '#84B07C',
    '#A6BA62',
    '#DABF55',
    '#E3A23F',
    '#DE8638',
    '#C96936',
    '#AD5238',
    '#88606F',
    '#6C7FA6',
  ],
} as const;

export const DIAL_SHADOW = '0 2px 4px rgba(40, 24, 6, 0.3), 0 18px 26px -8px rgba(40, 24, 6, 0.5)';
