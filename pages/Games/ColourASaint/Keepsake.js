import {View} from 'react-native';
import Settle from '../../../components/dragging/Settle';
import {useScreen} from '../../../components/layout/useScreen';
import {colouringDrawing} from '../../../data/Library/colouringPages';
import {useSaved} from '../../../data/Store/hooks';
import {fillsOf} from '../../../logic/games/colourASaint';
import {arrange} from '../../../styles/arrange';
import Rays from '../boards/Rays';
import {Ink, Sheet, Washes} from './layers';
import {useSaintName} from './logic';

export default function Keepsake({round: {page}}) {
  const {columnWidth, height} = useScreen();
  const fills = fillsOf(useSaved('colouring'), page);
  const drawing = colouringDrawing(page.svgKey);
  const width = Math.min(columnWidth * 0.64, height * 0.28);
  return (
    <View
      accessible
      aria-label={useSaintName(page)}
      role="img"
      style={arrange.centre}
      testID="colouring.keepsake">
      <Rays size={width * 1.5} />
      <Settle scale={0.9}>
        <Sheet drawing={drawing} width={width}>
          <Washes drawing={drawing} fills={fills} />
          <Ink drawing={drawing} />
        </Sheet>
      </Settle>
    </View>
  );
}
