import {statSync} from 'node:fs';
import manifest from '../../art/colouringManifest.json';
import {recipeHash, sourcesHash} from '../../art/hashes';
import {colouringFiles} from '../../art/outputs/colouringFiles';
import {library} from '../../data/Library';
import {colouringDrawing} from '../../data/Library/colouringPages';
import {range, unique} from '../../logic/lists';
import english from '../../logic/localization/translations/en.json';
import {paints} from '../../styles/paints';
import {regionFinder} from '../helpers/regions';
import frozen from './frozenRegions.json';

const pages = library.all('colouring').map(page => {
  const drawing = colouringDrawing(page.svgKey);
  return {...page, ...drawing, regionAt: regionFinder(drawing)};
});
const failing = isWrong => pages.filter(isWrong).map(({id}) => id);

test('no page is stale (npm run pictures)', () => {
  expect(
    failing(
      ({svgKey}) =>
        manifest.pages[svgKey].recipe !==
        recipeHash(`art/recipes/saints/${svgKey}.json`),
    ),
  ).toEqual([]);
  expect(manifest.sources).toBe(sourcesHash());
});

test('each page draws the 20 to 70 regions that it lists, a face among them', () => {
  expect(
    failing(
      ({regions, regionIds}) =>
        `${unique(regions.map(({id}) => id)).sort()}` !== `${regionIds}` ||
        regions.length < 20 ||
        regions.length > 70 ||
        !regions.some(({kind}) => kind === 'face'),
    ),
  ).toEqual([]);
});

test('no page shows the Host', () => {
  expect(failing(({svgKey}) => library.showsHost(svgKey))).toEqual([]);
});

test('paths and thumbnails stay small', () => {
  expect(
    failing(({svgKey}) => {
      const {paths, lineArt} = colouringFiles(svgKey);
      return statSync(paths).size > 40e3 || statSync(lineArt).size > 20e3;
    }),
  ).toEqual([]);
});

test('shown 350 px wide, every region takes all the taps in a circle of 24 px', () => {
  const cramped = pages.flatMap(({svgKey, width, regions, regionAt}) => {
    const radius = (12 * width) / 350;
    const offsets = [0, radius].flatMap(distance =>
      range(distance ? 8 : 1).map(i =>
        [Math.cos, Math.sin].map(f => distance * f((i * Math.PI) / 4)),
      ),
    );
    return regions
      .filter(({id, at: [x, y]}) =>
        offsets.some(([across, down]) => regionAt(x + across, y + down) !== id),
      )
      .map(({id}) => `${svgKey} ${id}`);
  });
  expect(cramped).toEqual([]);
});

test('every paint and every kind of region has a name', () => {
  const names = english.games['colour-a-saint'];
  const kinds = pages.flatMap(({regions}) => regions.map(({kind}) => kind));
  expect(unique(kinds).sort()).toEqual(Object.keys(names.parts).sort());
  expect(Object.keys(paints).sort()).toEqual(Object.keys(names.paints).sort());
});

// A child's colours are stored by region id. See scripts/pictures/freezeColouring.js.
describe('frozen regions', () => {
  const spotsOf = key => frozen[key].split(' ').map(spot => spot.split(/[@,]/));

  test('keep their ids', () => {
    const ids = Object.keys(frozen).map(key => [
      key,
      spotsOf(key)
        .map(([id]) => id)
        .sort(),
    ]);
    expect(
      Object.fromEntries(pages.map(page => [page.svgKey, page.regionIds])),
    ).toEqual(Object.fromEntries(ids));
  });

  test('keep their places', () => {
    expect(
      failing(({svgKey, regionAt}) =>
        spotsOf(svgKey).some(
          ([id, x, y]) => regionAt(Number(x), Number(y)) !== id,
        ),
      ),
    ).toEqual([]);
  });
});
