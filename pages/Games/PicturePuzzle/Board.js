import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Tappable from '../../../components/buttons/Tappable';
import Settle from '../../../components/dragging/Settle';
import Covered from '../../../components/layout/Covered';
import Picture from '../../../components/pictures/Picture';
import {useLanguage} from '../../../data/Store/hooks';
import Backlight from '../boards/Backlight';
import {fitWindows, useRoom} from '../boards/windows/useRoom';
import WindowBoard from '../boards/windows/WindowBoard';
import {cutWindow} from './cutWindow';
import {usePieces} from './logic';
import Pieces from './Pieces';

export default function Board({round, onFinish}) {
  const {t} = useLanguage();
  const pieces = usePieces(round);
  const {done, total, correct, isPeeking, togglePeek} = pieces;
  const [{imageKey, title}] = round.windows;
  const {width} = fitWindows(useRoom(), 1);
  const cut = useMemo(
    () => cutWindow(imageKey, round.side, width),
    [imageKey, round.side, width],
  );
  const whole = <Picture imageKey={imageKey} width={cut.whole.width} />;
  const peek = {
    icon: isPeeking ? 'visibility-off' : 'visibility',
    label: t(isPeeking ? 'placing.hide' : 'placing.peek'),
    onPress: togglePeek,
    testID: 'puzzle.peek',
  };
  const ending = {
    closing: t('games.picture-puzzle.closing'),
    title,
    onNext: () => onFinish({correct, total}),
  };
  return (
    <WindowBoard
      done={done}
      ending={ending}
      help={peek}
      note={pieces.note}
      total={total}>
      <View style={cut.whole}>
        {done === total && <Backlight width={cut.whole.width} />}
        <Covered isCovered={isPeeking}>
          <Pieces cut={cut} pieces={pieces} />
        </Covered>
        {isPeeking && (
          <Tappable
            label={`${title}. ${peek.label}`}
            onPress={togglePeek}
            style={StyleSheet.absoluteFill}
            testID="puzzle.whole">
            <Settle scale={0.94}>{whole}</Settle>
          </Tappable>
        )}
      </View>
    </WindowBoard>
  );
}
