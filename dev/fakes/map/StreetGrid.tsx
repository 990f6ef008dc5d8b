import { G, Path, Rect } from 'react-native-svg';

import type { MapFrame, Viewport } from './viewport';

const GRID_COLORS = { block: '#E5E3DA', street: '#FAF9F5', park: '#CFE3C6' };
const GRID_ROTATION_DEGREES = -12;
const MIN_BLOCK_SIZE_PX = 52;
const BLOCKS_PER_AVENUE = 4;

function listIndices(centerIndex: number, radius: number): number[] {
  return Array.from({ length: 2 * radius + 1 }, (_, i) => Math.floor(centerIndex) - radius + i);
}

function isAvenue(index: number): boolean {
  return index % BLOCKS_PER_AVENUE === 0;
}

/** Scatters parks of two blocks each. */
function isPark(column: number, row: number): boolean {
  return (Math.floor(column / 2) * 7 + row * 3) % 29 === 0;
}

/** Draws invented streets that pan and zoom with the viewport. */
export function StreetGrid({ viewport, frame }: { viewport: Viewport; frame: MapFrame }) {
  const { centerM, metersPerPixel } = viewport;
  const blockSizeM = 2 ** Math.ceil(Math.log2(MIN_BLOCK_SIZE_PX * metersPerPixel));
  const blockSize = blockSizeM / metersPerPixel;
  const radius = Math.hypot(frame.width, frame.height) / 2;

  const angle = (GRID_ROTATION_DEGREES * Math.PI) / 180;
  const centerColumn = (centerM.x * Math.cos(angle) + centerM.y * Math.sin(angle)) / blockSizeM;
  const centerRow = (centerM.y * Math.cos(angle) - centerM.x * Math.sin(angle)) / blockSizeM;
  const columns = listIndices(centerColumn, Math.ceil(radius / blockSize));
  const rows = listIndices(centerRow, Math.ceil(radius / blockSize));

  const getX = (column: number) => (column - centerColumn) * blockSize;
  const getY = (row: number) => (row - centerRow) * blockSize;

  function buildStreetPath(streetColumns: number[], streetRows: number[]): string {
    return [
      ...streetColumns.map((column) => `M${getX(column)} ${-radius}V${radius}`),
      ...streetRows.map((row) => `M${-radius} ${getY(row)}H${radius}`),
    ].join('');
  }

  const parkPaths = rows.flatMap((row) =>
    columns
      .filter((column) => isPark(column, row))
      .map((column) => `M${getX(column)} ${getY(row)}h${blockSize}v${blockSize}h${-blockSize}z`),
  );

  return (
    <>
      <Rect width={frame.width} height={frame.height} fill={GRID_COLORS.block} />
      <G
        transform={`translate(${frame.width / 2} ${frame.height / 2}) rotate(${GRID_ROTATION_DEGREES})`}
        stroke={GRID_COLORS.street}
      >
        <Path d={parkPaths.join('')} fill={GRID_COLORS.park} />
        <Path d={buildStreetPath(columns, rows)} strokeWidth={6} />
        <Path
          d={buildStreetPath(columns.filter(isAvenue), rows.filter(isAvenue))}
          strokeWidth={14}
        />
      </G>
    </>
  );
}
