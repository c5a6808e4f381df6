// Where things lie in the two close views of the rosary. A spot is `[x, y, width]`, by its centre.
import {range} from '../../../logic/lists';

export const SCENE = {width: 300, height: 330};

/** The ten small beads arch over the mystery's window. */
const ARCH = range(10).map(i => {
  const angle = ((-102 + (i * 204) / 9) * Math.PI) / 180;
  return [150 + 124 * Math.sin(angle), 148 - 124 * Math.cos(angle), 42];
});

/**
 * `places` has the spots of each prayer and `resting` the drawings that take
 * none here. The chain runs through each of `strands`.
 */
export const LAYOUTS = {
  opening: {
    places: {
      'sign-of-the-cross': [[34, 290, 52]],
      'apostles-creed': [[146, 290, 52]],
      'our-father': [[112, 160, 60]],
      'hail-mary-1': [[178, 184, 46]],
      'hail-mary-2': [[230, 188, 46]],
      'hail-mary-3': [[270, 152, 46]],
      'glory-be': [[258, 90, 52]],
    },
    resting: {
      'rosary-crucifix': [[90, 260, 100, 140]],
      'rosary-bead-amber': [[196, 76, 44]],
      'rosary-medal': [[136, 66, 56]],
      'rosary-bead-sapphire': [
        [91, 80, 26],
        [63, 82, 24],
        [38, 75, 21],
        [19, 62, 17],
        [8, 46, 13],
        [116, 27, 24],
        [93, 14, 21],
        [70, 10, 18],
        [50, 12, 15],
        [33, 18, 12],
      ],
    },
    chain:
      'M90 196Q88 168 112 160Q146 160 178 184Q204 194 230 188Q260 178 270 152Q276 116 258 90Q230 70 196 76L136 66Q112 78 91 80Q60 86 38 75Q16 64 8 46M136 66Q130 40 116 27Q96 10 70 10Q48 10 33 18',
  },
  decade: {
    places: {
      mystery: [[150, 154, 156, 195]],
      'our-father': [[38, 234, 60]],
      'hail-mary': ARCH,
      'glory-be': [[264, 230, 52]],
      'fatima-prayer': [[236, 288, 52]],
    },
    resting: {
      'rosary-medal': [[84, 296, 50]],
      'rosary-bead-amber': [[182, 308, 30]],
    },
    chain:
      'M84 296Q50 276 38 234L29 174A124 124 0 1 1 271 174L264 230Q258 268 236 288Q212 306 182 308',
  },
};
