import {
  getLayerTransform,
  getSceneViewBox,
  INITIAL_CAMERA,
  projectPoint,
  rotateCamera,
  zoomCamera,
} from '../camera';

const POINT = { x: 120, y: 70 };

function parseMatrix(camera) {
  return getLayerTransform('D', camera).slice('matrix('.length, -1).split(' ').map(Number);
}

test('the front layer follows a drag, and the back layer moves against it', () => {
  const camera = rotateCamera(INITIAL_CAMERA, 30, 0);
  expect(projectPoint(POINT, 'D', camera).x).toBeGreaterThan(
    projectPoint(POINT, 'D', INITIAL_CAMERA).x,
  );
  expect(projectPoint(POINT, 'M', camera).x).toBeLessThan(
    projectPoint(POINT, 'M', INITIAL_CAMERA).x,
  );
});

test.each([1e4, -1e4])('a drag of %d dp never mirrors a layer', (distance) => {
  const [scaleX, , , scaleY] = parseMatrix(rotateCamera(INITIAL_CAMERA, distance, distance));
  expect([scaleX, scaleY]).toEqual([0.5, 0.5]);
});

test('a rotation keeps the layers inside the view box', () => {
  const camera = rotateCamera(INITIAL_CAMERA, 200, 0);
  const [left] = getSceneViewBox(camera).split(' ').map(Number);
  expect(projectPoint({ x: 0, y: 0 }, 'M', camera).x).toBeGreaterThan(left);
});

test('the zoom stays between 0.5 and 2.5', () => {
  expect([0.01, 2, 100].map((scale) => zoomCamera(INITIAL_CAMERA, scale).zoom)).toEqual([
    0.5, 2, 2.5,
  ]);
});

test('the matrix of a layer agrees with the projection of its points', () => {
  const [scaleX, skewY, skewX, scaleY, translateX, translateY] = parseMatrix(INITIAL_CAMERA);
  const expected = projectPoint(POINT, 'D', INITIAL_CAMERA);
  expect(scaleX * POINT.x + skewX * POINT.y + translateX).toBeCloseTo(expected.x, 1);
  expect(skewY * POINT.x + scaleY * POINT.y + translateY).toBeCloseTo(expected.y, 1);
});
