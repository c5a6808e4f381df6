// Draws the app icons and the launch screen's mark into android/ and ios/.
import {readFileSync} from 'node:fs';
import {Resvg} from '@resvg/resvg-js';
import sharp from 'sharp';
import {writeAsset} from './assets.js';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Lucerna/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const DRAWING_SIDE = 120;
// The window's lower corners stay inside a circle when the mark takes this share of its diameter.
const SHARE_OF_CIRCLE = 0.75;
// Android 12 crops its 288 dp launch picture to a circle of 192 dp.
const LAUNCH_MARK = 192 * SHARE_OF_CIRCLE;

const shapesOf = name =>
  readFileSync(`art/drawings/${name}.svg`, 'utf8').replace(/<\/?svg.*?>/g, '');

const icon = shapesOf('icon');
const mark = shapesOf('mark');
// icon.svg paints its ground first, then the mark as one group.
const ground = icon.slice(0, icon.indexOf('<g '));

/** Scales a drawing to `side` and centres it on the picture. */
const centred = (shapes, side) =>
  `<g transform="translate(${-side / 2} ${-side / 2}) scale(${side / DRAWING_SIDE})">${shapes}</g>`;

const rounded = (shapes, radius) =>
  `<clipPath id="outline"><rect width="${DRAWING_SIDE}" height="${DRAWING_SIDE}" rx="${radius * DRAWING_SIDE}"/></clipPath>` +
  `<g clip-path="url(#outline)">${shapes}</g>`;

const androidPictures = ([density, scale]) =>
  [
    {
      file: `mipmap-${density}/ic_launcher.png`,
      side: 48,
      layers: [centred(rounded(icon, 0.22), 44)],
    },
    {
      file: `mipmap-${density}/ic_launcher_round.png`,
      side: 48,
      layers: [centred(rounded(ground, 0.5), 44), centred(mark, 30)],
    },
    {
      file: `mipmap-${density}/ic_launcher_background.png`,
      side: 108,
      layers: [centred(ground, 108)],
      isOpaque: true,
    },
    {
      file: `mipmap-${density}/ic_launcher_foreground.png`,
      side: 108,
      // No launcher's mask cuts into the middle 66 dp.
      layers: [centred(mark, 66 * SHARE_OF_CIRCLE)],
    },
    {
      file: `drawable-${density}/launch_mark.png`,
      side: 288,
      layers: [centred(mark, LAUNCH_MARK)],
    },
  ].map(picture => ({...picture, file: `${ANDROID}/${picture.file}`, scale}));

const pictures = [
  ...Object.entries(DENSITIES).flatMap(androidPictures),
  {
    file: `${IOS}/AppIcon.appiconset/icon.png`,
    side: 1024,
    scale: 1,
    layers: [centred(icon, 1024)],
    // The App Store refuses an icon with an alpha channel.
    isOpaque: true,
  },
  ...[1, 2, 3].map(scale => ({
    file: `${IOS}/LaunchMark.imageset/mark@${scale}x.png`,
    side: LAUNCH_MARK,
    scale,
    layers: [centred(mark, LAUNCH_MARK)],
  })),
];

function draw({side, scale, layers, isOpaque}) {
  const viewBox = [-side / 2, -side / 2, side, side].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${layers.join('')}</svg>`;
  const rendered = new Resvg(svg, {
    fitTo: {mode: 'width', value: side * scale},
    font: {loadSystemFonts: false},
  }).render();
  const image = sharp(rendered.asPng()).png({compressionLevel: 9});
  return (isOpaque ? image.removeAlpha() : image).toBuffer();
}

for (const picture of pictures) {
  writeAsset(picture.file, await draw(picture));
}
console.log(`Drew ${pictures.length} icons and launch marks.`);
