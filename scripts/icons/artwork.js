// The app's mark: a wheelchair's wheel and frame, and a dotted route to a map pin. Drawn around (0, 0).
const NEAR_BLACK = '#0A0A0F';
const CARD = '#1C1C26';
const GOLD = '#C9A84C';
const GOLD_SHEEN = '#E8C76B';
const INK = '#F0EFE8';

const SPOKE_COUNT = 8;

const spokes = Array.from(
  { length: SPOKE_COUNT },
  (_, index) => `<path d="M0 0V-170" transform="rotate(${((index + 0.5) * 360) / SPOKE_COUNT})"/>`,
).join('');

const mark = (chairPaint, routePaint) => `
  <g fill="none" stroke-linecap="round" stroke-linejoin="round">
    <g transform="translate(-108 18)" stroke="${chairPaint}" stroke-width="42">
      <circle r="178"/>
      <circle r="38" fill="${chairPaint}" stroke="none"/>
      <g stroke-width="14">${spokes}</g>
      <path d="M-190 -310H-122L-92 -156M166 -66H232L282 142H336"/>
    </g>
    <path d="M-270 296H200C360 296 380 120 300 0 270 -45 236 -70 236 -110" stroke="${routePaint}"
      stroke-width="32" stroke-dasharray="0.1 62"/>
  </g>
  <path transform="translate(226 -262) scale(0.86)" fill="${routePaint}" fill-rule="evenodd"
    d="M0 158C-45 105 -100 62 -100 0A100 100 0 0 1 100 0C100 62 45 105 0 158ZM0 -40a40 40 0 1 0 0.01 0Z"/>`;

/** `ground` is the corner radius of the dark tile behind the mark, or null for no tile. */
export function iconSvg({ scale, ground = null, isMonochrome = false }) {
  const tile = `<rect x="-512" y="-512" width="1024" height="1024" rx="${ground}" fill="url(#ground)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
    <linearGradient id="ground" x2="0" y2="1">
      <stop stop-color="${CARD}"/><stop offset="1" stop-color="${NEAR_BLACK}"/>
    </linearGradient>
    <radialGradient id="gold" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="420">
      <stop offset="0.3" stop-color="${GOLD_SHEEN}"/><stop offset="1" stop-color="${GOLD}"/>
    </radialGradient>
    ${ground === null ? '' : tile}
    <g transform="scale(${scale})">${isMonochrome ? mark('#FFF', '#FFF') : mark('url(#gold)', INK)}</g>
  </svg>`;
}
