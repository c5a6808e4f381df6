// Lays pictures out on one page for review.
import sharp from 'sharp';

const GAP = 12;
const CAPTION = 22;

const captionSvg = (text, width) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${CAPTION}"><text x="50%" y="16" font-family="sans-serif" font-size="15" text-anchor="middle">${text}</text></svg>`,
  );

/** Each tile is {image, caption}. */
export async function contactSheet(tiles, columns, width) {
  const height = Math.round(width * 1.25);
  const [across, down] = [width + GAP, height + CAPTION + GAP];
  const layers = await Promise.all(
    tiles.map(async ({image, caption}, i) => {
      const [left, top] = [GAP + (i % columns) * across, GAP + Math.floor(i / columns) * down];
      return [
        {input: await sharp(image).resize(width, height, {fit: 'inside'}).png().toBuffer(), left, top},
        {input: captionSvg(caption, width), left, top: top + height},
      ];
    }),
  );
  const page = {width: columns * across + GAP, height: Math.ceil(tiles.length / columns) * down + GAP};
  return sharp({create: {...page, channels: 3, background: '#f6eedd'}})
    .composite(layers.flat())
    .png()
    .toBuffer();
}
