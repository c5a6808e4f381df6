// The drawing inside a colouring page's regions: fine lines, solid ink, and the whites of eyes.
import {area, grow, join, minus, split} from '../engine/cut.js';
import {linesWithin} from '../engine/lines.js';
import {bounds, distance} from '../engine/shapes.js';
import {overlaps} from '../engine/visible.js';
import {holdsCircle} from './targets.js';

/** Paint narrower than this is a brush stroke; anything wider is a shape to outline. */
const STROKE = 7;
const SHORTEST_LINE = 7;
const SMALLEST_STROKE = 10;

const brightness = hex => [1, 3, 5].reduce((total, i) => total + parseInt(hex.slice(i, i + 2), 16), 0) / 765;
const lengthOf = line => line.slice(1).reduce((total, point, i) => total + distance(line[i], point), 0);
const closed = shape => shape.map(ring => [...ring, ring[0]]);

const isHalo = ({owner}) => owner.endsWith('.halo');

/** In ink, shading would age a face and clutter its halo. */
const isBare = piece => isHalo(piece) || piece.panes.some(pane => pane.glass.startsWith('skin'));

/** Dark strokes, such as strands and veins, stay as ink. Solid paint, such as the cross on a book, is outlined. */
function detailOf(piece) {
  const washes = isBare(piece) ? [] : piece.paint.filter(mark => mark.kind === 'wash');
  const isDark = mark => brightness(mark.colour) < 0.45 && mark.opacity >= 0.5;
  const isHair = /\.(hair|beard)$/.test(piece.owner);
  const isSolid = mark => mark.opacity >= 0.85 && !isHair;
  const marks = washes
    .filter(mark => isDark(mark) || isSolid(mark))
    .map(mark => ({...mark, isWide: holdsCircle(mark.shape, STROKE)}));
  return {
    strokes: marks.filter(mark => !mark.isWide).map(mark => (isHair ? grow(mark.shape, -0.55) : mark.shape)),
    outlines: marks.filter(mark => mark.isWide && isSolid(mark)).flatMap(mark => closed(mark.shape)),
  };
}

/** Eyes are painted in layers, which this flattens. White with nothing dark beside it is chalk, and turns to ink. */
function featuresOf(piece) {
  const marks = piece.paint.filter(mark => mark.kind === 'feature');
  const isWhite = mark => brightness(mark.colour) > 0.9;
  const shapes = list => list.map(mark => mark.shape);
  if (marks.every(isWhite)) return {darks: shapes(marks), whites: []};
  const whitesFrom = index => shapes(marks.slice(index).filter(isWhite));
  return {
    darks: marks.flatMap((mark, i) => (isWhite(mark) ? [] : [minus(mark.shape, ...whitesFrom(i))])),
    whites: whitesFrom(0),
  };
}

/** A region draws its own border, so only what lies well inside one is kept. */
function insideRegions(lines, regions) {
  const boxes = lines.map(line => bounds([line]));
  return regions
    .flatMap(({shape}) => {
      const box = bounds(shape);
      return linesWithin(
        lines.filter((_, i) => overlaps(box, boxes[i])),
        grow(shape, -1.5),
      );
    })
    .filter(line => lengthOf(line) > SHORTEST_LINE);
}

export function linework(pieces, regions) {
  const drawn = pieces.map(piece => ({...detailOf(piece), ...featuresOf(piece)}));
  const all = kind => drawn.flatMap(marks => marks[kind]);
  const leads = pieces.flatMap(piece => (isHalo(piece) ? piece.edges : [...piece.edges, ...piece.cuts]));
  const strokes = split(join(...all('strokes'))).filter(stroke => area(stroke) > SMALLEST_STROKE);
  return {
    lines: insideRegions([...leads, ...all('outlines')], regions),
    ink: join(...all('darks'), ...strokes),
    whites: join(...all('whites')),
  };
}
