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
  sectors: SectorSummary[];
  children?: TileNode[];
}

function layoutGroups(groups: SectorSummary[][], { width, height }: Size): HeatmapTile[] {
  const root = hierarchy<TileNode>({
    sectors: [],
    children: groups.map((sectors) => ({ sectors })),
  });
  root.sum((node) => sum(node.sectors, (sector) => sector.marketCap));
  const applyLayout = treemap<TileNode>()
    .tile(treemapSquarify.ratio(1))
    .size([width, height])
    .paddingInner(TILE_GAP)
    .round(true);
  return applyLayout(root)
    .leaves()
    .map(({ x0, y0, x1, y1, data }) => ({
      x: x0,
      y: y0,
      width: x1 - x0,
      height: y1 - y0,
      sectors: data.sectors,
    }));
}

/** Gives a tile to as many of the largest sectors as keeps every tile large enough to tap. */
export function layoutHeatmap(sectors: SectorSummary[], size: Size): HeatmapTile[] {
  const largestFirst = sort(sectors, (sector) => -sector.marketCap);
  const totalMarketCap = sum(sectors, (sector) => sector.marketCap);
  const minMarketCap = (totalMarketCap * MIN_TOUCH_SIZE ** 2) / (size.width * size.height);
  const candidateCount = sectors.filter((sector) => sector.marketCap >= minMarketCap).length;

  for (let tileCount = candidateCount; tileCount > 0; tileCount--) {
    const groups = largestFirst.slice(0, tileCount).map((sector) => [sector]);
    if (tileCount < sectors.length) groups.push(largestFirst.slice(tileCount));
    const tiles = layoutGroups(groups, size);
    if (tiles.every((tile) => Math.min(tile.width, tile.height) >= MIN_TOUCH_SIZE)) return tiles;
  }
  return layoutGroups([largestFirst], size);
}
