import {StyleSheet} from 'react-native';
import Settle from '../../../components/dragging/Settle';
import {changedSource, pictureSource} from '../../../data/Library/images';
import {useLanguage} from '../../../data/Store/hooks';
import {fitWindows, useRoom} from '../boards/windows/useRoom';
import WindowBoard from '../boards/windows/WindowBoard';
import {useSpotting} from './logic';
import SearchedWindow from './SearchedWindow';

export default function Board({round, onFinish}) {
  const {t} = useLanguage();
  const say = (key, values) => t(`games.spot-the-difference.${key}`, values);
  const room = useRoom();
  const spotting = useSpotting(round, onFinish);
  const {imageKey, title, spots} = spotting.pair;
  const {columns, width} = fitWindows(room, 2);
  const hint = {
    icon: 'lightbulb',
    label: say('hint'),
    onPress: spotting.hint,
    testID: 'spot.hint',
  };
  const ending = {
    closing: spotting.isLast
      ? say('closing')
      : say('place', {number: spotting.number, total: round.windows.length}),
    title,
    onward: spotting.isLast ? undefined : t('common.next'),
    onNext: spotting.next,
  };
  return (
    <WindowBoard
      done={spotting.foundIds.length}
      ending={ending}
      help={hint}
      note={spotting.note}
      total={spots.length}>
      <Settle
        key={imageKey}
        scale={0.94}
        style={[{gap: room.gap}, columns === 2 && styles.abreast]}>
        <SearchedWindow
          label={say('first', {title})}
          source={pictureSource(imageKey)}
          spotting={spotting}
          testID={`spot.first.${imageKey}`}
          width={width}
        />
        <SearchedWindow
          isMirrored={round.isMirrored}
          label={say('second', {title})}
          source={changedSource(imageKey)}
          spotting={spotting}
          testID={`spot.second.${imageKey}`}
          width={width}
        />
      </Settle>
    </WindowBoard>
  );
}

const styles = StyleSheet.create({abreast: {flexDirection: 'row'}});
