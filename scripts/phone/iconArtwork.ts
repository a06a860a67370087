/** SVG artwork on a square canvas whose origin is the centre. The pin is 100 units tall. */

const PIN_PATH =
  'M0 -50A39 39 0 0 1 39 -11C39 13 17 35 4.4 48.1Q0 52.4 -4.4 48.1C-17 35 -39 13 -39 -11A39 39 0 0 1 0 -50Z';
const APERTURE_CENTER_Y = -11;

const MAP_PALETTES = {
  dark: { land: '#1B1D22', park: '#1D3324', water: '#16263F', road: '#2F333C' },
  light: {
    land: '#F6F1E9',
    park: '#D5EBC8',
    water: '#C3E1F5',
    road: '#FFFFFF',
  },
};

/** The hexagonal opening of a camera aperture, and the gaps between its six blades. */
const APERTURE_GAPS = `
  <g transform="translate(0 ${APERTURE_CENTER_Y})">
    <path d="M9.5 0L4.75 8.23H-4.75L-9.5 0L-4.75 -8.23H4.75Z"/>
    ${[0, 60, 120, 180, 240, 300]
      .map(
        degrees =>
          `<path d="M-4.75 -8.23H25V-6H-6.04Z" transform="rotate(${degrees})"/>`,
      )
      .join('')}
  </g>`;

/** The map pin, with a camera aperture as its hole. */
export const PIN = `
  <linearGradient id="body" x1="0" y1="0" x2="0" y2="1">
    <stop stop-color="#FF9550"/><stop offset=".45" stop-color="#FF7A3D"/><stop offset="1" stop-color="#F0531F"/>
  </linearGradient>
  <mask id="blades">
    <circle cy="${APERTURE_CENTER_Y}" r="24" fill="#FFFFFF"/>${APERTURE_GAPS}
  </mask>
  <path d="${PIN_PATH}" fill="url(#body)"/>
  <path d="${PIN_PATH}" fill="#FFFFFF" mask="url(#blades)"/>`;

export const PIN_SHADOW = `
  <filter id="blur" x="-1" y="-3" width="3" height="7"><feGaussianBlur stdDeviation="2.2"/></filter>
  <ellipse cy="50.5" rx="17" ry="4" fill="#3B1A08" opacity=".26" filter="url(#blur)"/>`;

/** For the images that Android tints, which use only the alpha channel. */
export const PIN_SILHOUETTE = `
  <mask id="hole">
    <path d="${PIN_PATH}" fill="#FFFFFF"/>
    <circle cy="${APERTURE_CENTER_Y}" r="16"/>
  </mask>
  <path d="${PIN_PATH}" fill="#FFFFFF" mask="url(#hole)"/>`;

export function drawMap(colorScheme: 'dark' | 'light'): string {
  const { land, park, water, road } = MAP_PALETTES[colorScheme];
  return `
    <rect x="-150" y="-150" width="300" height="300" fill="${land}"/>
    <g transform="rotate(-18)">
      <rect x="-100" y="-22" width="66" height="58" fill="${park}"/>
      <path d="M56 -190C50 -60 70 -20 54 24C44 52 36 70 40 190H190V-190Z" fill="${water}"/>
      <g fill="none" stroke="${road}">
        <path d="M56 -190C50 -60 70 -20 54 24C44 52 36 70 40 190M-190 36H50" stroke-width="8"/>
        <path d="M-34 -190V190M-190 -22H61M-190 -68H57M14 -190V-22M-100 -190V190M-190 88H39" stroke-width="5"/>
      </g>
    </g>`;
}

/** `canvasUnits` is the side of the canvas: the larger it is, the smaller the pin appears. */
export function createSvg(
  artwork: string,
  canvasUnits: number,
  sizePx: number,
): string {
  const origin = -canvasUnits / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${origin} ${origin} ${canvasUnits} ${canvasUnits}">${artwork}</svg>`;
}
