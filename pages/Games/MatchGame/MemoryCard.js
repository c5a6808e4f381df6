import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Tappable from '../../../components/buttons/Tappable';
import Badge from '../../../components/dragging/Badge';
import Settle from '../../../components/dragging/Settle';
import Backdrop from '../../../components/pictures/Backdrop';
import Picture, {PICTURE_RATIO} from '../../../components/pictures/Picture';
import {useLanguage} from '../../../data/Store/hooks';
import Backlight from '../boards/Backlight';
import Flip from './Flip';

function stateOf({isFaceUp, isFound, isHinted}) {
  if (isFaceUp) {
    return isFound ? 'found' : 'faceUp';
  }
  return isHinted ? 'hinted' : 'faceDown';
}

function MemoryCard({card, number, width, onTurn, ...state}) {
  const {t} = useLanguage();
  const {id, imageKey, title} = card;
  return (
    <Tappable
      label={t(`games.match-game.card.${stateOf(state)}`, {number, title})}
      onPress={() => onTurn(card)}
      style={{width, height: width * PICTURE_RATIO}}
      testID={`memory.card.${id}`}>
      {state.isFound && <Backlight width={width} />}
      <Flip
        back={<Backdrop name="card-back" />}
        face={
          <Picture imageKey={imageKey} thumbnail={width < 100} width={width} />
        }
        isFaceUp={state.isFaceUp}
      />
      {state.isFound && (
        <View style={[styles.corner, width < 80 && styles.small]}>
          <Settle delay={260} style={styles.tick}>
            <Badge kind="placed" />
          </Settle>
        </View>
      )}
      {state.isHinted && <Badge kind="hinted" testID="windows.hint" />}
    </Tappable>
  );
}

export default memo(MemoryCard);

const styles = StyleSheet.create({
  corner: {position: 'absolute', right: 2, top: 2},
  small: {right: -2, top: -2, transform: [{scale: 0.7}]},
  tick: {height: 18, width: 18},
});
