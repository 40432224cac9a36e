/** Draws the app icon, the Android adaptive icon, the splash image and the notification icon into assets/. */
import sharp, { type Sharp } from 'sharp';

const CANVAS_SIZE = 1024;
const MONTH_COLORS = [
  '#6F95B8',
  '#7FB0B5',
  '#8FBF9A',
  '#B5C875',
  '#E2C653',
  '#EFAE3F',
  '#EA8F35',
  '#D96F36',
  '#BD5540',
  '#96525F',
  '#746593',
  '#6B7FAE',
];
/** `[angle in degrees, ring radius]`: a birthday's spoke under the pointer and a few clusters. */
const MEMORY_DOTS = [
  [0, 128],
  [0, 176],
  [0, 224],
  [52, 224],
  [66, 176],
  [70, 224],
  [124, 128],
  [150, 224],
  [196, 176],
  [204, 224],
  [262, 128],
  [284, 224],
  [312, 176],
] as const;

const DEFINITIONS = `<defs>
  <linearGradient id="brass" x1="0" y1="0" x2="1" y2="1">
    <stop offset="0" stop-color="#FBEFC2"/><stop offset=".3" stop-color="#D4AE58"/><stop offset=".55" stop-color="#9A7729"/>
    <stop offset=".78" stop-color="#D8B766"/><stop offset="1" stop-color="#7A5A1C"/>
  </linearGradient>
  <radialGradient id="enamel" cx=".35" cy=".2" r="1"><stop stop-color="#2F655C"/><stop offset="1" stop-color="#0C211F"/></radialGradient>
  <radialGradient id="paper" cx=".35" cy=".25" r=".9"><stop stop-color="#FFFDF6"/><stop offset="1" stop-color="#E9DAB6"/></radialGradient>
  <radialGradient id="glow"><stop stop-color="#FFD27A" stop-opacity=".75"/><stop offset="1" stop-color="#FFD27A" stop-opacity="0"/></radialGradient>
  <linearGradient id="lacquer" x2="0" y2="1"><stop stop-color="#D45C3E"/><stop offset="1" stop-color="#9E2F18"/></linearGradient>
  <filter id="shadow" x="-40%" y="-40%" width="180%" height="180%"><feDropShadow dy="12" stdDeviation="12" flood-opacity=".45"/></filter>
</defs>`;

function drawTicks(count: number, innerRadius: number, outerRadius: number, attributes: string): string {
  return Array.from(
    { length: count },
    (_, index) =>
      `<path d="M0 ${-innerRadius}V${-outerRadius}" transform="rotate(${(index * 360) / count})" ${attributes}/>`,
  ).join('');
}

function drawMonthBand(radius: number): string {
  const circumference = 2 * Math.PI * radius;
  return MONTH_COLORS.map(
    (color, index) =>
      `<circle r="${radius}" fill="none" stroke="${color}" stroke-width="18" stroke-dasharray="${circumference / 12 + 1} ${circumference}" transform="rotate(${index * 30 + 120})"/>`,
  ).join('');
}

function drawMemoryDots(): string {
  return MEMORY_DOTS.map(([angle, radius]) => {
    const dotRadius = angle === 0 ? 16 : 11;
    return `<g transform="rotate(${angle}) translate(0 ${-radius})"><circle r="${dotRadius * 2.6}" fill="url(#glow)"/><circle r="${dotRadius}" fill="#FFE3A3"/></g>`;
  }).join('');
}

/** The dial, centred on the origin, with a radius of 400. */
function drawDial(): string {
  const rings = [128, 176, 224].map(
    (radius) => `<circle r="${radius}" fill="none" stroke="#BFD0C4" stroke-opacity=".22" stroke-width="3"/>`,
  );
  return `
    <circle r="400" fill="url(#brass)" filter="url(#shadow)"/>
    ${drawTicks(96, 380, 397, 'stroke="#5E4412" stroke-opacity=".45" stroke-width="4"')}
    <circle r="364" fill="url(#paper)" stroke="#7A5A1C" stroke-width="3"/>
    ${drawTicks(60, 328, 354, 'stroke="#4A3826" stroke-opacity=".7" stroke-width="5"')}
    ${drawTicks(12, 296, 354, 'stroke="#2B2118" stroke-width="9"')}
    ${drawMonthBand(276)}
    <circle r="268" fill="url(#enamel)" stroke="#0C211F" stroke-width="4"/>
    ${rings.join('')}${drawMemoryDots()}
    <circle r="84" fill="url(#brass)" filter="url(#shadow)"/><circle r="66" fill="url(#paper)" stroke="#8A6A24" stroke-width="3"/>
    <circle r="18" fill="url(#lacquer)"/>
    <path d="M-46-428h92v76L0-282l-46-70z" fill="url(#lacquer)" stroke="#7C2210" stroke-width="4" stroke-linejoin="round" filter="url(#shadow)"/>
    <circle cy="-378" r="14" fill="url(#brass)"/>`;
}

/** Android draws only the alpha channel of a notification icon. */
function drawSilhouette(): string {
  return `
    <circle r="380" fill="none" stroke="#FFF" stroke-width="72"/>
    ${drawTicks(12, 220, 290, 'stroke="#FFF" stroke-width="48" stroke-linecap="round"')}
    <circle r="96" fill="#FFF"/><path d="M-90-460H90v150L0-180l-90-130z" fill="#FFF"/>`;
}

function renderImage(artwork: string, scale: number, background = ''): Sharp {
  const center = CANVAS_SIZE / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
    ${DEFINITIONS}${background}<g transform="translate(${center} ${center}) scale(${scale})">${artwork}</g></svg>`;
  return sharp(Buffer.from(svg));
}

async function generateIcons(): Promise<void> {
  const enamelBackground = '<rect width="100%" height="100%" fill="url(#enamel)"/>';
  // The App Store rejects an icon with an alpha channel.
  await renderImage(drawDial(), 1, enamelBackground).removeAlpha().toFile('assets/icon.png');
  // An adaptive icon's safe zone is the central 61% of the canvas.
  await renderImage(drawDial(), 0.7).toFile('assets/adaptive-icon.png');
  await renderImage(drawDial(), 1).toFile('assets/splash.png');
  await renderImage(drawSilhouette(), 1).resize(96).toFile('assets/notification-icon.png');
}

void generateIcons();
