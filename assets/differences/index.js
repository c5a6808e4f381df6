// Written by `npm run pictures`.
export default function load(name) {
  switch (name) {
    case 'story-baby-moses': return require('./story-baby-moses.webp');
    case 'story-balaams-donkey': return require('./story-balaams-donkey.webp');
    case 'story-burning-bush': return require('./story-burning-bush.webp');
    case 'story-call-of-abram': return require('./story-call-of-abram.webp');
    case 'story-creation': return require('./story-creation.webp');
    case 'story-crossing-the-red-sea': return require('./story-crossing-the-red-sea.webp');
    case 'story-daniel-and-the-lions': return require('./story-daniel-and-the-lions.webp');
    case 'story-david-and-goliath': return require('./story-david-and-goliath.webp');
    case 'story-david-and-jonathan': return require('./story-david-and-jonathan.webp');
    case 'story-dove-and-rainbow': return require('./story-dove-and-rainbow.webp');
    case 'story-elijah-and-the-ravens': return require('./story-elijah-and-the-ravens.webp');
    case 'story-esau-forgives-jacob': return require('./story-esau-forgives-jacob.webp');
    case 'story-garden-of-eden': return require('./story-garden-of-eden.webp');
    case 'story-gideons-three-hundred': return require('./story-gideons-three-hundred.webp');
    case 'story-jonah-and-the-great-fish': return require('./story-jonah-and-the-great-fish.webp');
    case 'story-joseph-forgives-his-brothers': return require('./story-joseph-forgives-his-brothers.webp');
    case 'story-josephs-coat': return require('./story-josephs-coat.webp');
    case 'story-manna-in-the-desert': return require('./story-manna-in-the-desert.webp');
    case 'story-mustard-seed': return require('./story-mustard-seed.webp');
    case 'story-noahs-ark': return require('./story-noahs-ark.webp');
    case 'story-prodigal-son': return require('./story-prodigal-son.webp');
    case 'story-rahab-and-the-spies': return require('./story-rahab-and-the-spies.webp');
    case 'story-rebekah-at-the-well': return require('./story-rebekah-at-the-well.webp');
    case 'story-samuel-anoints-david': return require('./story-samuel-anoints-david.webp');
    case 'story-shepherds-and-angels': return require('./story-shepherds-and-angels.webp');
    case 'story-sower': return require('./story-sower.webp');
    case 'story-tobias-and-the-angel': return require('./story-tobias-and-the-angel.webp');
    case 'story-tower-of-babel': return require('./story-tower-of-babel.webp');
    case 'story-treasure-and-pearl': return require('./story-treasure-and-pearl.webp');
    case 'story-twelve-scouts': return require('./story-twelve-scouts.webp');
  }
}
