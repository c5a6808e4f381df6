// Every hairstyle, drawn from the front. `front` and `back` list [outline, strands] pieces, `shadow` is the dark
// mass behind the neck, `scalp` a shaven crown, and `ties` are ribbons.
import {LONG_STYLES} from './longHair.js';
import {SHORT_STYLES} from './shortHair.js';

export const HAIRSTYLES = {...SHORT_STYLES, ...LONG_STYLES};
