import sharp from 'sharp';

import type { PhotoTag } from '@/lib/api/generated';

const WALL_COLORS = ['#7FA8A0', '#E5C16A', '#C9798B', '#D9825B', '#8C9CC4'];

function drawWindow(x: number, y: number): string {
  return `
    <rect x="${x}" y="${y}" width="190" height="130" fill="#42545E" stroke="#F3EFE6" stroke-width="14"/>
    <path d="M${x + 95} ${y}v130" stroke="#F3EFE6" stroke-width="8"/>`;
}

function drawHouse(variant: number): string {
  const hasUpperFloor = variant % 2 === 0;
  const roofY = hasUpperFloor ? 130 : 300;

  return `
    <rect x="560" y="${roofY - 76}" width="90" height="90" rx="16" fill="#33363A"/>
    <rect x="70" y="${roofY}" width="660" height="${680 - roofY}" fill="${WALL_COLORS[variant % WALL_COLORS.length]}"/>
    <rect x="70" y="600" width="660" height="80" opacity="0.14"/>
    <rect x="48" y="${roofY}" width="704" height="30" fill="#F3EFE6"/>
    <rect x="150" y="420" width="150" height="260" fill="#3D3229"/>
    <circle cx="225" cy="500" r="16" fill="none" stroke="#D9B86A" stroke-width="6"/>
    <rect x="326" y="440" width="48" height="30" rx="4" fill="#F3EFE6"/>
    ${drawWindow(460, 420)}
    ${hasUpperFloor ? drawWindow(140, 210) + drawWindow(460, 210) : ''}`;
}

function drawStreet(content: string): string {
  return `
    <rect width="800" height="680" fill="#BED8E8"/>
    <rect y="680" width="800" height="60" fill="#A9A59C"/>
    <rect y="740" width="800" height="60" fill="#85827B"/>
    ${content}`;
}

function drawBlock(variant: number): string {
  const houses = [-90, 230, 550].map(
    (x, index) =>
      `<g transform="translate(${x} 360) scale(0.47)">${drawHouse(variant + index)}</g>`,
  );

  return `
    ${houses.join('')}
    <rect x="566" y="500" width="20" height="205" fill="#5B4636"/>
    <circle cx="576" cy="450" r="92" fill="#5E8F5A"/>
    <circle cx="520" cy="500" r="56" fill="#6FA06A"/>`;
}

function drawReceipt(): string {
  return `
    <rect width="800" height="800" fill="#8A6A4F"/>
    <g transform="rotate(-5 400 400)" stroke-linecap="round">
      <rect x="220" y="90" width="360" height="620" fill="#FAF8F2"/>
      <path d="M320 160h160M440 560h90" stroke="#33363A" stroke-width="22"/>
      <path d="M270 250h260M270 300h200M270 350h240M270 400h150M270 450h220M270 560h80M330 650h140"
        stroke="#B8B5AD" stroke-width="12"/>
    </g>`;
}

function drawScene(tag: PhotoTag, variant: number): string {
  if (tag === 'document') {
    return drawReceipt();
  }

  return drawStreet(tag === 'surroundings' ? drawBlock(variant) : drawHouse(variant));
}

/** Draws a JPEG that stands for a photo. `variant` selects the colour and the shape of the house. */
export async function drawPhoto(tag: PhotoTag, variant: number): Promise<Blob> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800">${drawScene(tag, variant)}</svg>`;
  const bytes = await sharp(Buffer.from(svg)).jpeg({ quality: 70 }).toBuffer();

  return new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' });
}
