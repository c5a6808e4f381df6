import {StyleSheet} from 'react-native';
import {arrange} from '../../styles/arrange';
import {space, target} from '../../styles/measures';
import Copy from '../text/Copy';
import Tappable from './Tappable';

export default function QuietButton({text, colour = 'pine', ...rest}) {
  return (
    <Tappable style={[arrange.centre, styles.button]} {...rest}>
      <Copy centred colour={colour} style={styles.text} variant="smallLabel">
        {text}
      </Copy>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: target.least, paddingHorizontal: space.m},
  text: {textDecorationLine: 'underline'},
});
