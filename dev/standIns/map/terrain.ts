import { getRegion, projectPoint, type Viewport } from './projection';

/** SVG path data for an invented town. It depends on coordinates only, so it follows the pins. */
export interface Terrain {
  parks: string;
  districts: string;
  river: string;
  streets: string;
  avenues: string;
  highways: string;
  cellSizePx: number;
}

type GridPoint = [column: number, row: number];

const MIN_CELL_SIZE_PX = 18;
const CELL_ASPECT_RATIO = 1.5;
const AVENUE_INTERVAL = 4;
const RIVER_INTERVAL = 28;
const HIGHWAY_INTERVAL = 20;
const MARGIN_CELL_COUNT = 2;

/** Returns a repeatable pseudo-random number from 0 to 1. */
function getNoise(column: number, row: number, seed: number): number {
  return Math.abs(Math.sin(column * 12.9898 + row * 78.233 + seed) * 43_758.5453) % 1;
}

function listIndexes(center: number, span: number, step = 1): number[] {
  const first = Math.floor((center - span / 2 - MARGIN_CELL_COUNT) / step);
  const last = Math.ceil((center + span / 2 + MARGIN_CELL_COUNT) / step);
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}

export function createTerrain(viewport: Viewport): Terrain {
  const cellHeight = 2 ** Math.ceil(Math.log2(MIN_CELL_SIZE_PX / viewport.scale));
  const cellWidth = cellHeight * CELL_ASPECT_RATIO;
  const { lat, lng, latDelta, lngDelta } = getRegion(viewport);
  const listColumns = (step?: number) => listIndexes(lng / cellWidth, lngDelta / cellWidth, step);
  const listRows = (step?: number) => listIndexes(lat / cellHeight, latDelta / cellHeight, step);
  const columns = listColumns();
  const rows = listRows();

  function traceLine(points: GridPoint[]): string {
    const pixels = points.map(([column, row]) => {
      const { x, y } = projectPoint(viewport, {
        lat: (row + 0.45 * Math.sin(column / 4.5)) * cellHeight,
        lng: (column + 0.35 * Math.sin(row / 5.5)) * cellWidth,
      });
      return `${x.toFixed(1)} ${y.toFixed(1)}`;
    });
    return `M${pixels.join('L')}`;
  }

  function traceCells(isIncluded: (column: number, row: number) => boolean, corners: GridPoint[]) {
    return columns
      .flatMap(column =>
        rows
          .filter(row => isIncluded(column, row))
          .map(row => traceLine(corners.map(([dx, dy]) => [column + dx, row + dy]))),
      )
      .join('');
  }

  function traceAreas(seed: number, probability: number): string {
    const isIncluded = (column: number, row: number) =>
      getNoise(Math.floor(column / 2), Math.floor(row / 2), seed) < probability;
    // prettier-ignore
    return traceCells(isIncluded, [[0, 0], [1, 0], [1, 1], [0, 1]]);
  }

  function traceStreets(seed: number, end: GridPoint): string {
    return traceCells((column, row) => getNoise(column, row, seed) < 0.72, [[0, 0], end]);
  }

  function traceRows(step: number, getOffset: (column: number) => number): string {
    const halfColumns = listColumns(0.5);
    return listRows(step)
      .map(row => traceLine(halfColumns.map(column => [column, row + getOffset(column)])))
      .join('');
  }

  function traceColumns(step: number, getOffset: (row: number) => number): string {
    return listColumns(step)
      .map(column => traceLine(rows.map(row => [column + getOffset(row), row])))
      .join('');
  }

  return {
    parks: traceAreas(1, 0.08),
    districts: traceAreas(2, 0.16),
    river: traceRows(RIVER_INTERVAL, column => 5 * Math.sin(column / 5) + Math.sin(column / 1.7)),
    streets: traceStreets(3, [1, 0]) + traceStreets(4, [0, 1]),
    avenues: traceRows(AVENUE_INTERVAL, () => 0) + traceColumns(AVENUE_INTERVAL, () => 0),
    highways:
      traceRows(HIGHWAY_INTERVAL, column => 2 * Math.sin(column / 7)) +
      traceColumns(HIGHWAY_INTERVAL, row => 3 * Math.sin(row / 9)),
    cellSizePx: cellHeight * viewport.scale,
  };
}
