/** The colours of custom categories: mid-tones that stand out on both the light and the dark surface. */
export const CATEGORY_COLORS = [
  { name: 'red', value: '#CF5240' },
  { name: 'orange', value: '#CC6F2C' },
  { name: 'gold', value: '#AD8420' },
  { name: 'olive', value: '#808F35' },
  { name: 'green', value: '#4A9160' },
  { name: 'teal', value: '#2F918A' },
  { name: 'blue', value: '#3F88B8' },
  { name: 'indigo', value: '#6C78C8' },
  { name: 'violet', value: '#9A6BBB' },
  { name: 'pink', value: '#C75C8B' },
  { name: 'brown', value: '#9C7355' },
  { name: 'grey', value: '#78838A' },
] as const;
