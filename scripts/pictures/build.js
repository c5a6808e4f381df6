// Brings everything in assets/ that is drawn from art/ up to date.
import {buildColouring} from './colouring.js';
import {buildDifferences} from './differences.js';
import {buildPictures} from './pictures.js';

await buildPictures();
await buildDifferences();
await buildColouring();
