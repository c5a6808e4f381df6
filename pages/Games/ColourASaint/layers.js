// What a page is drawn from, on the board, in the gallery and on the results.
import {memo} from 'react';
import Svg, {G, Path} from 'react-native-svg';
import {PAPER, paints} from '../../../styles/paints';

export const shadeOf = paint => paints[paint] ?? PAPER;

export function Sheet({drawing, width, ...rest}) {
  return (
    <Svg
      height={(width * drawing.height) / drawing.width}
      viewBox={`0 0 ${drawing.width} ${drawing.height}`}
      width={width}
      {...rest}
    />
  );
}

/** A picture that is only looked at needs just one path for each paint. */
export function Washes({drawing, fills}) {
  const washes = {};
  for (const {id, d} of drawing.regions) {
    const shade = shadeOf(fills[id]);
    washes[shade] = (washes[shade] ?? '') + d;
  }
  return Object.entries(washes).map(([shade, d]) => (
    <Path d={d} fill={shade} key={shade} />
  ));
}

function Outlines({drawing: {pen, regions, lines, whites, ink}}) {
  const borders = regions.map(({d}) => d).join('');
  const stroked = {fill: 'none', stroke: pen.colour};
  const layers = [
    {...stroked, d: borders, strokeWidth: pen.border},
    {...stroked, d: lines, strokeWidth: pen.line},
    {d: whites, fill: PAPER},
    {d: ink, fill: pen.colour},
  ];
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {layers.map((layer, index) => (
        <Path key={index} pointerEvents="none" {...layer} />
      ))}
    </G>
  );
}

/** Lies above the regions and lets taps through to them. */
export const Ink = memo(Outlines);
