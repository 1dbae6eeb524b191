import { colors } from '@/theme/tokens';

export const CANVAS_SIZE = 1024;

/** The diameter of a dit. A dah is three times as long. */
const UNIT = 72;
const ZERO_WIDTH = 5 * UNIT;
const ZERO_HEIGHT = 8 * UNIT;
const MARK_GAP = 0.55 * UNIT;

/** Android may mask all but the central 66 of an adaptive icon's 108 dp. */
const ADAPTIVE_SCALE = 0.66;

const DEFINITIONS = `
  <radialGradient id="panel" cy="0.45" r="0.7">
    <stop offset="0" stop-color="${colors.border}" />
    <stop offset="0.55" stop-color="${colors.recessed}" />
    <stop offset="1" stop-color="${colors.background}" />
  </radialGradient>
  <linearGradient id="neon" gradientUnits="userSpaceOnUse"
      x1="0" y1="0" x2="0" y2="${0.8 * ZERO_HEIGHT}">
    <stop offset="0" stop-color="${colors.accent}" />
    <stop offset="1" stop-color="${colors.accentDeep}" />
  </linearGradient>
  <filter id="glow" x="-25%" y="-25%" width="150%" height="150%">
    <feGaussianBlur stdDeviation="${UNIT / 3}" />
    <feComponentTransfer><feFuncA type="linear" slope="0.6" /></feComponentTransfer>
    <feMerge><feMergeNode /><feMergeNode in="SourceGraphic" /></feMerge>
  </filter>`;

const PANEL = '<rect width="100%" height="100%" fill="url(#panel)" />';

function drawPill(
  centerX: number,
  width: number,
  height: number,
  attributes: string,
): string {
  return `<rect x="${centerX - width / 2}" y="${-height / 2}"
    width="${width}" height="${height}" rx="${width / 2}" ${attributes} />`;
}

/** A dotted zero between dahs and dits, which together outline one beat. */
function drawLogo(paint: string, dotPaint: string): string {
  const dahX = ZERO_WIDTH / 2 + MARK_GAP + UNIT / 2;
  const ditX = dahX + MARK_GAP + UNIT;
  const outline = `fill="none" stroke="${paint}" stroke-width="${UNIT}"`;
  return [
    drawPill(0, ZERO_WIDTH - UNIT, ZERO_HEIGHT - UNIT, outline),
    `<circle r="${0.75 * UNIT}" fill="${dotPaint}" />`,
    ...[-1, 1].flatMap((side) => [
      drawPill(side * dahX, UNIT, 3 * UNIT, `fill="${paint}"`),
      drawPill(side * ditX, UNIT, UNIT, `fill="${paint}"`),
    ]),
  ].join('');
}

function centerShapes(shapes: string, scale = 1): string {
  const center = CANVAS_SIZE / 2;
  return `<g transform="translate(${center} ${center}) scale(${scale})">${shapes}</g>`;
}

function createSvg(body: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
    <defs>${DEFINITIONS}</defs>${body}</svg>`;
}

/** Returns the SVG source of each image, keyed by its base file name. */
export function drawIcons(): Record<string, string> {
  const logo = `<g filter="url(#glow)">${drawLogo('url(#neon)', colors.gold)}</g>`;
  const silhouette = drawLogo('white', 'white');
  return {
    icon: createSvg(PANEL + centerShapes(logo)),
    'adaptive-background': createSvg(PANEL),
    'adaptive-foreground': createSvg(centerShapes(logo, ADAPTIVE_SCALE)),
    'adaptive-monochrome': createSvg(centerShapes(silhouette, ADAPTIVE_SCALE)),
    splash: createSvg(centerShapes(logo)),
  };
}
