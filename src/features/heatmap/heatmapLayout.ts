import { sort, sum } from 'd3-array';
import { hierarchy, treemap, treemapSquarify } from 'd3-hierarchy';
import type { SectorSummary } from '@/src/domain';
import { MIN_TOUCH_SIZE } from '@/src/theme/tokens';

const TILE_GAP = 2;

export interface Size {
  width: number;
  height: number;
}

export interface HeatmapTile extends Size {
  x: number;
  y: number;
  /** One sector, or all those that are too small for a tile of their own. */
  sectors: SectorSummary[];
}

interface TileNode {
  sector?: SectorSummary;
  children?: TileNode[];
}

function layoutTreemap(sectors: SectorSummary[], { width, height }: Size): HeatmapTile[] {
  const root = hierarchy<TileNode>({ children: sectors.map((sector) => ({ sector })) });
  root.sum((node) => node.sector?.marketCap ?? 0);
  const applyLayout = treemap<TileNode>()
    .tile(treemapSquarify.ratio(1))
    .size([width, height])
    .paddingInner(TILE_GAP)
    .round(true);
  return applyLayout(root)
    .leaves()
    .map(({ x0, y0, x1, y1 }, index) => ({
      x: x0,
      y: y0,
      width: x1 - x0,
      height: y1 - y0,
      sectors: [sectors[index]],
    }));
}

function getTotalMarketCap(sectors: SectorSummary[]): number {
  return sum(sectors, (sector) => sector.marketCap);
}

/** The first `tileCount` sectors form a treemap, above one full-width tile for the rest. */
function layoutTiles(sectors: SectorSummary[], tileCount: number, size: Size): HeatmapTile[] {
  const smallSectors = sectors.slice(tileCount);
  if (smallSectors.length === 0) return layoutTreemap(sectors, size);
  const share = getTotalMarketCap(smallSectors) / getTotalMarketCap(sectors);
  const height = Math.max(MIN_TOUCH_SIZE, Math.round(share * size.height));
  const y = size.height - height;
  return [
    ...layoutTreemap(sectors.slice(0, tileCount), { ...size, height: y - TILE_GAP }),
    { x: 0, y, width: size.width, height, sectors: smallSectors },
  ];
}

/** Gives a tile to as many of the largest sectors as keeps every tile large enough to tap. */
export function layoutHeatmap(sectors: SectorSummary[], size: Size): HeatmapTile[] {
  const largestFirst = sort(sectors, (sector) => -sector.marketCap);
  const minShare = MIN_TOUCH_SIZE ** 2 / (size.width * size.height);
  const minMarketCap = minShare * getTotalMarketCap(sectors);
  const candidateCount = sectors.filter((sector) => sector.marketCap >= minMarketCap).length;

  for (let tileCount = candidateCount; tileCount > 0; tileCount--) {
    const tiles = layoutTiles(largestFirst, tileCount, size);
    if (tiles.every((tile) => Math.min(tile.width, tile.height) >= MIN_TOUCH_SIZE)) return tiles;
  }
  return [{ x: 0, y: 0, ...size, sectors: largestFirst }];
}
