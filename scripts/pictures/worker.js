// Renders one job at a time, and answers with its manifest entry or its error.
import {parentPort} from 'node:worker_threads';
import {compose} from '../../art/engine/compose.js';
import {LEAD, shade} from '../../art/engine/palette.js';
import {colouringHash, hashOf, rendererHash} from '../../art/hashes.js';
import {
  colouringPage,
  colouringPieces,
  lineArtWebp,
} from '../../art/outputs/colouring.js';
import {colouringFiles} from '../../art/outputs/colouringFiles.js';
import {changedPicture} from '../../art/outputs/differences.js';
import {glassPng, rasterise} from '../../art/outputs/glass.js';
import {rendersOf} from '../../art/outputs/renders.js';
import {drawingWebp, pictureWebp} from '../../art/outputs/webp.js';
import {readRecipe} from '../../art/recipes.js';
import {writeAsset} from './assets.js';

/** Rounds numbers and turns glass names into colours, so that only a visible change counts. */
function asSeen(key, value) {
  if (key === 'glass') {
    return [-1, 0, 1].map(tone => shade(value, tone));
  }
  return typeof value === 'number' ? Math.round(value * 100) : value;
}

const RENDERERS = {
  async pictures({lastGeometry, ...listed}) {
    const recipe = readRecipe(listed.file);
    const pieces = compose(recipe);
    const geometry = hashOf([LEAD, pieces], asSeen);
    const drawn = geometry !== lastGeometry;
    if (drawn) {
      const png = await glassPng(pieces);
      for (const render of rendersOf(listed)) {
        writeAsset(render.file, await pictureWebp(png, render));
      }
    }
    return {entry: {recipe: hashOf(recipe), geometry}, drawn};
  },

  async colouring({key, file, lastGeometry}) {
    const recipe = readRecipe(file);
    const pieces = colouringPieces(recipe);
    const geometry = hashOf([colouringHash(), LEAD, pieces], asSeen);
    const drawn = geometry !== lastGeometry;
    if (drawn) {
      const page = colouringPage(pieces);
      const {paths, lineArt} = colouringFiles(key);
      writeAsset(paths, `${JSON.stringify(page)}\n`);
      writeAsset(lineArt, await lineArtWebp(page));
    }
    return {entry: {recipe: hashOf(recipe), geometry}, drawn};
  },

  async differences({files: [render], lastGeometry, ...listed}) {
    const recipe = readRecipe(listed.file);
    const {pieces, spots} = changedPicture(recipe);
    const geometry = hashOf([rendererHash(), LEAD, pieces], asSeen);
    const drawn = geometry !== lastGeometry;
    if (drawn) {
      // Encoded as its twin is, so that nothing else tells them apart.
      const [twin] = rendersOf(listed);
      writeAsset(render, await pictureWebp(await glassPng(pieces), twin));
    }
    return {entry: {recipe: hashOf(recipe), geometry, spots}, drawn};
  },

  async drawings({file, drawing}) {
    const png = rasterise(drawing.svg, drawing.pixels).asPng();
    writeAsset(file, await drawingWebp(png, drawing));
    return {entry: hashOf(drawing), drawn: true};
  },
};

parentPort.on('message', async job => {
  const answer = await RENDERERS[job.kind](job).catch(error => ({
    error: error.message,
  }));
  parentPort.postMessage(answer);
});
