import type { CapturedImage } from '@/lib/device/services';

const WIDTH = 800;
const HEIGHT = 800;
const WALL_COLORS = ['#D9825B', '#E5C16A', '#7FA8A0', '#C9798B', '#8C9CC4', '#A8B277', '#E8DCC8'];
const COLORS = {
  sky: '#BED8E8',
  pavement: '#A9A59C',
  street: '#85827B',
  trim: '#F3EFE6',
  door: '#3D3229',
  glass: '#42545E',
  waterTank: '#33363A',
};

let captureCount = 0;

/** Draws a house front as a JPEG. Its colour and layout change with each call. */
export function drawHouseFront(): CapturedImage {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');

  if (context === null) {
    throw new Error('The canvas has no 2d context');
  }

  drawHouse(context, captureCount++);

  return { uri: canvas.toDataURL('image/jpeg', 0.7) };
}

function drawHouse(context: CanvasRenderingContext2D, variant: number): void {
  const hasUpperFloor = variant % 3 === 2;
  const roofY = hasUpperFloor ? 110 : 250;

  function drawRectangle(color: string, x: number, y: number, width: number, height: number): void {
    context.fillStyle = color;
    context.fillRect(variant % 2 === 0 ? x : WIDTH - x - width, y, width, height);
  }

  function drawWindow(x: number, y: number): void {
    drawRectangle(COLORS.trim, x, y, 220, 150);
    drawRectangle(COLORS.glass, x + 14, y + 14, 91, 122);
    drawRectangle(COLORS.glass, x + 115, y + 14, 91, 122);
  }

  drawRectangle(COLORS.sky, 0, 0, WIDTH, HEIGHT);
  drawRectangle(COLORS.waterTank, 560, roofY - 70, 90, 70);
  drawRectangle(WALL_COLORS[variant % WALL_COLORS.length] ?? COLORS.trim, 60, roofY, 680, HEIGHT);
  drawRectangle(COLORS.trim, 36, roofY, 728, 36);
  drawRectangle(COLORS.door, 150, 400, 150, 280);
  drawRectangle(COLORS.trim, 272, 540, 12, 28);
  drawRectangle(COLORS.trim, 322, 420, 48, 32);
  drawWindow(440, 400);
  drawRectangle(COLORS.pavement, 0, 680, WIDTH, 70);
  drawRectangle(COLORS.street, 0, 750, WIDTH, 50);

  if (hasUpperFloor) {
    drawWindow(130, 190);
    drawWindow(440, 190);
  }
}
