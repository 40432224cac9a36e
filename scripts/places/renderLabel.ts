import sharp, { type Sharp } from 'sharp';

const HALO_PIXELS = 5;

const LABEL_STYLES = {
  country: {
    file: '600SemiBold/Fraunces_600SemiBold.ttf',
    font: 'Fraunces SemiBold 19',
    tracking: 3,
    opacity: 0.7,
  },
  capital: {
    file: '600SemiBold/Fraunces_600SemiBold.ttf',
    font: 'Fraunces SemiBold 22',
    tracking: 0,
    opacity: 1,
  },
  city: { file: '400Regular/Fraunces_400Regular.ttf', font: 'Fraunces 22', tracking: 0, opacity: 1 },
  ocean: {
    file: '400Regular_Italic/Fraunces_400Regular_Italic.ttf',
    font: 'Fraunces Italic 24',
    tracking: 3,
    opacity: 0.7,
  },
};

export type LabelStyle = keyof typeof LABEL_STYLES;

/** One byte per pixel. `ink` is the glyphs' opacity, and lines are erased where `halo` is not 0. */
export interface LabelImage {
  width: number;
  height: number;
  ink: Buffer;
  halo: Buffer;
}

async function addHalo(glyphs: Sharp, opacity: number): Promise<LabelImage> {
  const source = await glyphs.extractChannel(0).png().toBuffer();
  const padded = await sharp(source)
    .extend({
      top: HALO_PIXELS,
      bottom: HALO_PIXELS,
      left: HALO_PIXELS,
      right: HALO_PIXELS,
      background: '#000',
    })
    .toBuffer();
  const { data, info } = await sharp(padded).extractChannel(0).raw().toBuffer({ resolveWithObject: true });
  const blurred = await sharp(padded).blur(2).extractChannel(0).raw().toBuffer();
  return {
    width: info.width,
    height: info.height,
    ink: Buffer.from(data.map((value) => value * opacity)),
    halo: Buffer.from(blurred.map((value) => (value > 6 ? 255 : 0))),
  };
}

/** Keeps `text` to characters that Fraunces has, so that no font of the host is substituted. */
function toSupportedText(text: string): string {
  return text.replace(/[^\n -\u017F’]/gu, (character) => character.normalize('NFD').replace(/[^ -~]/g, ''));
}

export function renderLabel(text: string, style: LabelStyle): Promise<LabelImage> {
  const { file, font, tracking, opacity } = LABEL_STYLES[style];
  const markup = `<span letter_spacing="${tracking * 1024}">${toSupportedText(text).replaceAll('&', '&amp;')}</span>`;
  const fontfile = require.resolve(`@expo-google-fonts/fraunces/${file}`);
  return addHalo(sharp({ text: { text: markup, font, fontfile, align: 'centre' } }), opacity);
}

/** The symbol at a city's position: a ring, with a dot inside for a capital. */
export function renderCitySymbol(isCapital: boolean): Promise<LabelImage> {
  const shapes = isCapital
    ? '<circle cx="7" cy="7" r="5.5" stroke="#fff" stroke-width="1.6" /><circle cx="7" cy="7" r="2.5" fill="#fff" />'
    : '<circle cx="7" cy="7" r="3.6" stroke="#fff" stroke-width="1.8" />';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="14" height="14"><rect width="14" height="14" />${shapes}</svg>`;
  return addHalo(sharp(Buffer.from(svg)), 1);
}
