import { cross } from 'd3-array';
import { clampNumber, type Point } from '@/src/components/chart/shapes';
import type { Timeframe } from '@/src/domain';

export const LAYER_SIZE = { width: 296, height: 132 };
/** The daily layer is in front. */
const LAYER_DEPTHS: Record<Timeframe, number> = { D: 250, W: 0, M: -250 };
/** Under a right angle, so that the layers keep their order and their text is never mirrored. */
const MAX_ANGLE = Math.PI / 3;
const SCENE_MARGIN = 10;
const MIN_SCENE_RADIUS = 182;
const RADIANS_PER_DP = 0.005;
const ZOOM_LIMITS = { min: 0.5, max: 2.5 };

/** The angles are in radians. */
export interface Camera {
  yaw: number;
  pitch: number;
  zoom: number;
}

export const INITIAL_CAMERA: Camera = { yaw: -0.14, pitch: 0.48, zoom: 1 };

/** The front layer follows a drag of `distanceX` and `distanceY` dp. */
export function rotateCamera(camera: Camera, distanceX: number, distanceY: number): Camera {
  return {
    ...camera,
    yaw: clampNumber(camera.yaw + distanceX * RADIANS_PER_DP, -MAX_ANGLE, MAX_ANGLE),
    pitch: clampNumber(camera.pitch + distanceY * RADIANS_PER_DP, -MAX_ANGLE, MAX_ANGLE),
  };
}

export function zoomCamera(camera: Camera, scale: number): Camera {
  return { ...camera, zoom: clampNumber(camera.zoom * scale, ZOOM_LIMITS.min, ZOOM_LIMITS.max) };
}

/** Projects `point` of a layer orthographically. The center of the weekly layer maps to (0, 0). */
export function projectPoint(
  point: Point,
  timeframe: Timeframe,
  { yaw, pitch, zoom }: Camera,
): Point {
  const x = point.x - LAYER_SIZE.width / 2;
  const y = point.y - LAYER_SIZE.height / 2;
  const z = LAYER_DEPTHS[timeframe];
  const rotatedZ = z * Math.cos(yaw) - x * Math.sin(yaw);
  return {
    x: zoom * (x * Math.cos(yaw) + z * Math.sin(yaw)),
    y: zoom * (y * Math.cos(pitch) + rotatedZ * Math.sin(pitch)),
  };
}

/** Returns a square SVG view box that holds all layers at a zoom of 1. */
export function getSceneViewBox(camera: Camera): string {
  // The scene is symmetric about its center, so the corners of the front layer bound it.
  const distances = cross([0, LAYER_SIZE.width], [0, LAYER_SIZE.height])
    .map(([x, y]) => projectPoint({ x, y }, 'D', { ...camera, zoom: 1 }))
    .flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]);
  const radius = Math.max(MIN_SCENE_RADIUS, ...distances) + SCENE_MARGIN;
  return `${-radius} ${-radius} ${2 * radius} ${2 * radius}`;
}

/** An orthographic projection of a plane is affine, so one SVG matrix projects a whole layer. */
export function getLayerTransform(timeframe: Timeframe, camera: Camera): string {
  const origin = projectPoint({ x: 0, y: 0 }, timeframe, camera);
  const unitVectors = [
    { x: 1, y: 0 },
    { x: 0, y: 1 },
  ]
    .map((point) => projectPoint(point, timeframe, camera))
    .flatMap(({ x, y }) => [x - origin.x, y - origin.y]);
  return `matrix(${[...unitVectors, origin.x, origin.y].map((entry) => entry.toFixed(4)).join(' ')})`;
}
