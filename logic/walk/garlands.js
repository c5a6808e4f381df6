// Lays out the walk's map: garlands of beads that hang from side to side.
import {inRowsOf} from '../lists';

const BEAD_GAP = 5;
const SAG = 18;
/** How far the cord swings out at the end of a row. */
const SWING = 40;
/** Room for that swing, beyond the outermost bead. */
const MARGIN = 20;

/** A chapter too long for one row hangs in rows as even as can be. */
function swagsOf(steps, most) {
  const rows = Math.ceil(steps.length / most);
  return inRowsOf(Math.ceil(steps.length / rows), steps);
}

function cordBetween(from, to) {
  const start = `M${from.x} ${from.y}`;
  if (from.row === to.row) {
    const dip = Math.abs(to.x - from.x) / 16;
    return `${start}Q${(from.x + to.x) / 2} ${(from.y + to.y) / 2 + dip} ${to.x} ${to.y}`;
  }
  const x = to.x + (to.row % 2 ? SWING : -SWING);
  return `${start}C${x} ${from.y + 8} ${x} ${to.y - 8} ${to.x} ${to.y}`;
}

/**
 * Gives each chapter its heading's `top`, and each step its bead's centre and
 * the `cord` that leads on from it, as an SVG path.
 */
export function hangGarlands(chapters, {width, beadSize, headingHeight}) {
  const left = MARGIN + beadSize / 2;
  const span = width - 2 * left;
  const most = Math.floor(span / (beadSize + BEAD_GAP)) + 1;
  const [headings, beads] = [[], []];
  let [top, row] = [0, 0];

  for (const chapter of chapters) {
    headings.push({chapter, top});
    top += headingHeight;
    for (const steps of swagsOf(chapter.steps, most)) {
      for (const [index, step] of steps.entries()) {
        const along = steps.length > 1 ? index / (steps.length - 1) : 0;
        const x = left + span * (row % 2 ? 1 - along : along);
        const y = top + beadSize / 2 + 4 * SAG * along * (1 - along);
        beads.push({step, hue: chapter.hue, row, x, y});
      }
      top += beadSize + SAG + BEAD_GAP;
      row += 1;
    }
  }
  return {
    headings,
    beads: beads.map((bead, index) => ({
      ...bead,
      cord: beads[index + 1] ? cordBetween(bead, beads[index + 1]) : '',
    })),
    height: top,
  };
}
