import { icons } from '@iconify-json/fluent-emoji-flat';
import sharp from 'sharp';
import type { MenuItem } from './menu.js';

// The image is the 2.4:1 banner. Its central square, the thumbnail, holds only the plate.
const WIDTH = 1200;
const HEIGHT = 500;

/** Draws a Fluent Emoji (Microsoft, MIT licence) centred on `x`, `y`. */
function drawIcon(name: string, x: number, y: number, size: number): string {
  const icon = icons.icons[name];
  if (!icon) throw new Error(`fluent-emoji-flat has no icon named ${name}`);
  return `<svg x="${x - size / 2}" y="${y - size / 2}" width="${size}" height="${size}"
    viewBox="0 0 32 32">${icon.body}</svg>`;
}

function drawPlate(iconName: string, x: number, y: number, radius: number, hue: number): string {
  return `
    <circle cx="${x}" cy="${y + radius * 0.05}" r="${radius}" fill="hsl(${hue}, 45%, 72%)"/>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="hsl(${hue}, 70%, 98%)"/>
    <circle cx="${x}" cy="${y}" r="${radius * 0.87}" fill="hsl(${hue}, 55%, 92%)"/>
    ${drawIcon(iconName, x, y, radius * 1.36)}`;
}

export function renderIllustration({ iconNames, hue }: MenuItem): Promise<Buffer> {
  const [centerIcon, leftIcon, rightIcon] = iconNames;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <pattern id="gingham" x="25" y="25" width="100" height="100" patternUnits="userSpaceOnUse">
      <rect width="50" height="100" fill="white" opacity="0.16"/>
      <rect width="100" height="50" fill="white" opacity="0.16"/>
    </pattern>
    <rect width="100%" height="100%" fill="hsl(${hue}, 62%, 80%)"/>
    <rect width="100%" height="100%" fill="url(#gingham)"/>
    ${drawPlate(leftIcon, 205, 290, 122, hue)}
    ${drawPlate(rightIcon, WIDTH - 205, 210, 122, hue)}
    ${drawPlate(centerIcon, WIDTH / 2, HEIGHT / 2 - 4, 218, hue)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88, chromaSubsampling: '4:4:4' }).toBuffer();
}
