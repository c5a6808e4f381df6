import fc from 'fast-check';
import {library} from '../../../data/Library';
import {chaptersOf} from '../../../logic/walk/chapters';
import {hangGarlands} from '../../../logic/walk/garlands';
import {forAll} from '../../helpers/property';

const chapters = chaptersOf(library.all('eucharist'));
const beadSize = 50;

test('at any width the beads hang in order, on the map and clear of each other', () => {
  forAll(fc.integer({min: 220, max: 620}), width => {
    const {beads, height} = hangGarlands(chapters, {
      width,
      beadSize,
      headingHeight: 44,
    });
    const isClear = ({x, y}, index) =>
      Math.min(x, y, width - x, height - y) >= beadSize / 2 &&
      beads
        .slice(0, index)
        .every(other => Math.hypot(other.x - x, other.y - y) >= beadSize);
    expect(beads.filter(isClear).map(({step}) => step.id)).toEqual(
      library.ids.eucharist,
    );
  });
});
