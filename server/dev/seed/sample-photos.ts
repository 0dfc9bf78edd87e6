import sharp from 'sharp';

import { encodePhoto } from '../../src/features/photos/photo-encoding';
import { getCyclicItem } from './seeded-random';

const BACKGROUND_COLORS = [
  '#F6C9A8',
  '#BFDCCF',
  '#C9C2EE',
  '#F7D98B',
  '#B9D5EE',
  '#F3BCC4',
  '#D5DFA9',
];
const SKIN_COLORS = ['#8A5636', '#F0C4A0', '#C58A5C', '#66402A', '#E2A981'];
const HAIR_COLORS = ['#24160F', '#3B2013', '#15121A'];
const SHIRT_COLORS = ['#3D1A4B', '#1F6B57', '#B9400F', '#2F4E8F', '#FFF6EE', '#7A2E4D'];

/** Drawn behind the head. */
const HAIR_SHAPES = [
  '<circle cx="200" cy="160" r="104"/>',
  '<path d="M112 180a88 92 0 0 1 176 0v112H112z"/>',
  '<ellipse cx="200" cy="152" rx="76" ry="66"/>',
  '<circle cx="200" cy="78" r="32"/><ellipse cx="200" cy="158" rx="76" ry="68"/>',
];

function drawPortrait(index: number): string {
  const skinColor = getCyclicItem(SKIN_COLORS, index);
  const hairColor = getCyclicItem(HAIR_COLORS, index);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
    <rect width="400" height="400" fill="${getCyclicItem(BACKGROUND_COLORS, index)}"/>
    <circle cx="200" cy="210" r="165" fill="#FFF" opacity=".3"/>
    <g fill="${hairColor}">${getCyclicItem(HAIR_SHAPES, index)}</g>
    <path d="M62 400c4-74 58-104 138-104s134 30 138 104z" fill="${getCyclicItem(SHIRT_COLORS, index)}"/>
    <path d="M172 240h56v60a28 26 0 0 1-56 0z" fill="${skinColor}"/>
    <path d="M172 250h56v22q-28 20-56 0z" opacity=".14"/>
    <g fill="${skinColor}">
      <ellipse cx="200" cy="186" rx="68" ry="80"/>
      <circle cx="132" cy="194" r="13"/><circle cx="268" cy="194" r="13"/>
    </g>
    <path d="M130 178c-4-54 28-80 70-80s74 26 70 80c-12-16-22-30-28-44-30 20-78 16-112 44z" fill="${hairColor}"/>
    <g fill="#24160F"><circle cx="174" cy="190" r="6"/><circle cx="226" cy="190" r="6"/></g>
    <g fill="#E2574C" opacity=".22"><circle cx="160" cy="214" r="12"/><circle cx="240" cy="214" r="12"/></g>
    <path d="M193 211q7 6 14 0" fill="none" stroke="#000" stroke-opacity=".25" stroke-width="4" stroke-linecap="round"/>
    <path d="M178 227h44q-4 18-22 18t-22-18z" fill="#FFF"/>
  </svg>`;
}

/** Returns a drawn portrait, encoded as an upload would be. index selects its colors and hair. */
export async function renderSamplePhoto(index: number): Promise<Buffer> {
  return encodePhoto(
    await sharp(Buffer.from(drawPortrait(index)))
      .png()
      .toBuffer(),
  );
}
