import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../data/Store/hooks';
import {PIN_LENGTH} from '../../logic/pin';
import {arrange} from '../../styles/arrange';
import {radius, space, target} from '../../styles/measures';
import Tappable from '../buttons/Tappable';
import {toneSurfaces} from '../buttons/tones';
import {useScreen} from '../layout/useScreen';
import Icon from '../pictures/Icon';
import Lozenges from '../readers/Lozenges';
import Copy from '../text/Copy';

const DIGITS = [...'1234567890'];

/** The fourth digit submits. */
export default function PinPad({prompt, message, isLocked, onEnter}) {
  const {t} = useLanguage();
  const [typed, setTyped] = useState('');
  const size = useScreen().height < 660 ? target.main : target.key;
  const keyStyle = [arrange.centre, styles.key, {height: size, width: size}];

  function type(digit) {
    const pin = typed + digit;
    setTyped(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) {
      onEnter(pin);
    }
  }

  return (
    <View style={arrange.centredStack}>
      <Copy
        aria-live="polite"
        centred
        testID="pinPad.prompt"
        variant={message ? 'smallLabel' : 'body'}>
        {message || prompt}
      </Copy>
      <View
        accessible
        aria-label={t('pin.typed', {count: typed.length})}
        role="img">
        <Lozenges
          colour="verdigris"
          count={PIN_LENGTH}
          current={typed.length}
          currentColour="linen"
          size={19}
        />
      </View>
      <View style={[styles.keys, {width: 3 * size + 2 * space.l + 2}]}>
        {DIGITS.map(digit => (
          <Tappable
            disabled={isLocked}
            key={digit}
            onPress={() => type(digit)}
            repeatable
            style={[
              keyStyle,
              toneSurfaces.light,
              isLocked && toneSurfaces.disabled,
            ]}
            testID={`pinPad.key.${digit}`}>
            <Copy keepsSize variant="key">
              {digit}
            </Copy>
          </Tappable>
        ))}
        <Tappable
          label={t('pin.erase')}
          onPress={() => setTyped(typed.slice(0, -1))}
          repeatable
          style={keyStyle}
          testID="pinPad.erase">
          <Icon colour="pine" name="backspace" size={30} />
        </Tappable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keys: {
    columnGap: space.l,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: space.m,
  },
  key: {borderRadius: radius.round},
});
