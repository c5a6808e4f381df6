const CANVAS_WIDTH = 800;

/**
 * Where a box, `[centre x, centre y, width, height]`, lies on a picture drawn
 * `pictureWidth` wide. It grows about its centre to be at least `least` each way.
 */
export function frameOf(box, pictureWidth, least = 0) {
  const [x, y, ...size] = box.map(n => (n * pictureWidth) / CANVAS_WIDTH);
  const [width, height] = size.map(n => Math.max(n, least));
  return {
    position: 'absolute',
    left: x - width / 2,
    top: y - height / 2,
    width,
    height,
  };
}
