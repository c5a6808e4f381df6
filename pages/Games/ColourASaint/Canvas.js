import {Circle} from 'react-native-svg';
import {colouringDrawing} from '../../../data/Library/colouringPages';
import {palette} from '../../../styles/palette';
import {Ink, Sheet} from './layers';
import Region from './Region';

const DOT_RADIUS = 6;

/** The page being coloured. Each of the `marked` regions carries a dot. */
export default function Canvas({page, fills, marked, width, zoom, onFill}) {
  const drawing = colouringDrawing(page.svgKey);
  const pixel = drawing.width / width;
  return (
    <Sheet drawing={drawing} testID="colouring.canvas" width={width}>
      {drawing.regions.map(region => (
        <Region
          key={region.id}
          onFill={onFill}
          paint={fills[region.id]}
          region={region}
          zoom={zoom}
        />
      ))}
      <Ink drawing={drawing} />
      {drawing.regions
        .filter(({id}) => marked.includes(id))
        .map(({id, at: [x, y]}) => (
          <Circle
            cx={x}
            cy={y}
            fill={palette.verdigris}
            key={id}
            pointerEvents="none"
            r={DOT_RADIUS * pixel}
            stroke={palette.white}
            strokeWidth={2 * pixel}
            testID={`colouring.dot.${id}`}
          />
        ))}
    </Sheet>
  );
}
