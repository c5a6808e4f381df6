// What each mood does to a face. `brow` lifts the inner end, middle and outer end of each brow;
// `upper` and `lower` open the lids; `glance` moves the iris down.
export const MOODS = {
  smile: {mouth: 'smile'},
  joy: {mouth: 'grin', brow: [4, 4, 2], upper: 1.05, lower: 0.5, creases: true},
  laugh: {mouth: 'laugh', brow: [5, 5, 2], shut: 'up', creases: true},
  calm: {mouth: 'rest', upper: 0.9},
  grave: {mouth: 'level', brow: [-1, -3, -1], upper: 0.82},
  tender: {mouth: 'gentle', brow: [4, 0, -2], upper: 0.66, glance: 3},
  prayer: {mouth: 'rest', brow: [3, 1, -1], shut: 'down'},
  lookingUp: {mouth: 'rest', brow: [7, 4, 0], upper: 1.15, glance: -5.5},
  sorrow: {mouth: 'sad', brow: [10, -1, -5], upper: 0.65, droop: 4, glance: 2},
  weeping: {mouth: 'sob', brow: [11, -1, -5], shut: 'down', droop: 3, tears: true},
  fear: {mouth: 'gasp', brow: [15, 6, -1], upper: 1.35, lower: 1.25, pupil: 0.74},
  anger: {mouth: 'scowl', brow: [-12, -4, 6], upper: 0.7, lower: 0.8, droop: -4, pupil: 0.86, furrow: true},
  awe: {mouth: 'oh', brow: [9, 10, 6], upper: 1.35, lower: 1.15, glance: -2},
  asleep: {mouth: 'breath', brow: [0, -2, -3], shut: 'low'},
  blind: {mouth: 'rest', brow: [6, 3, 0], upper: 0.75, clouded: true},
};
