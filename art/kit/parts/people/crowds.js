// Groups of people.
import {range} from '../../../engine/shapes.js';
import {figure} from '../../people/figure.js';
import {lookUp} from '../../people/options.js';

const ONLOOKERS = {
  bible: [
    {outfit: 'patriarch cream teal cream', hair: 'short raven', beard: 'short'},
    {outfit: 'hebrewWoman ruby light orange', hair: 'parted umber', skin: 'skinOlive'},
    {outfit: 'robeAndMantle violet tan', hair: 'bald silver', beard: 'long', age: 'old'},
    {outfit: 'robe orange forest', hair: 'curly raven', skin: 'skinBrown', face: 'round'},
    {outfit: 'hebrewWoman green rose cream', hair: 'parted raven', face: 'heart'},
    {outfit: 'hebrewMan sky brown cream', hair: 'tousled chestnut', beard: 'bushy', build: 'stout'},
    {outfit: 'robe wine gold', hair: 'short umber', beard: 'pointed', hat: 'turban cream', face: 'long'},
  ].map(look => ({origin: 'middleEastern', ...look})),
  medieval: [
    {outfit: 'medievalMan', hair: 'bowl blond', origin: 'european'},
    {outfit: 'peasantWoman', hair: 'parted chestnut'},
    {outfit: 'peasant', hair: 'bald grey', beard: 'short', age: 'old'},
    {outfit: 'medievalWoman violet', hair: 'parted ginger', origin: 'european'},
    {outfit: 'medievalMan orange teal', hair: 'tousled umber', beard: 'trimmed', build: 'stout'},
  ],
  modern: [
    {outfit: 'modernMan', hair: 'sideParting raven', origin: 'eastAsian'},
    {outfit: 'modernWoman gold white', hair: 'afro raven', origin: 'african'},
    {outfit: 'suit', hair: 'receding silver', age: 'old', origin: 'european', spectacles: 'dark'},
    {outfit: 'sari rose', hair: 'lowBun raven', origin: 'southAsian'},
    {outfit: 'polo green', hair: 'cropped raven', origin: 'african'},
    {outfit: 'hoodie violet', hair: 'ponytail ginger', origin: 'european', sex: 'female'},
    {outfit: 'shirtsleeves orange', hair: 'short raven', beard: 'moustache', origin: 'indigenousAmerican'},
  ],
  romans: ['square', 'long', 'round'].map(face => ({
    outfit: 'romanSoldier',
    hair: 'cropped umber',
    face,
    arms: ['hang', 'clasp'],
  })),
  warriors: ['wine', 'forest', 'blue'].map(glass => ({
    outfit: `warrior ${glass}`,
    hair: 'short raven',
    beard: 'short',
    origin: 'middleEastern',
    arms: ['hang', 'clasp'],
  })),
  egyptians: ['teal', 'ruby', 'blue'].map(glass => ({outfit: `egyptian white ${glass}`, skin: 'skinBrown'})),
};
const GESTURES = [
  ['hang', 'heart'],
  ['pray', 'pray'],
  ['heart', 'hang'],
  ['lap', 'lap'],
  ['carry', 'raise'],
];
const [SCALE, GAP, RISE] = [0.36, 104, 78];

/** `count` people in each of `rows`, standing on the origin. Other options go to every figure. */
export function crowd(pen, {people = 'bible', count = 4, rows = 2, first = 0, ...options}, drawPart) {
  const looks = lookUp(ONLOOKERS, people, 'people');
  for (const row of range(rows).reverse()) {
    const across = count - (row % 2);
    for (const place of range(across)) {
      const n = first + row * count + place;
      const spot = pen
        .named(`onlooker${n}`)
        .at((place - (across - 1) / 2) * GAP, -row * RISE, {scale: SCALE - (n % 3) * 0.01});
      const bearing = {stance: 'turned', facing: 0.7, tilt: (n % 3) * 5 - 3, arms: GESTURES[n % GESTURES.length]};
      figure(spot, {halo: false, anchor: 'ground', ...bearing, ...looks[n % looks.length], ...options}, drawPart);
    }
  }
}
