import {StyleSheet, View} from 'react-native';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';
import Drawing from '../pictures/Drawing';
import Copy from '../text/Copy';
import Column from './Column';
import {useScreen} from './useScreen';

/** A drawing, a few words and their buttons, filling a nave screen. */
export default function NaveMessage({
  drawing,
  share = 0.38,
  title,
  text,
  textColour = 'linen',
  children,
}) {
  const {height, columnWidth, insets} = useScreen();
  const size = Math.min(height * share, columnWidth, 420);
  return (
    <Column style={[styles.column, {paddingTop: insets.top + space.l}]}>
      <View style={[arrange.centredStack, styles.message]}>
        <Drawing name={drawing} width={size} />
        <Copy
          centred
          colour="vellum"
          role="heading"
          variant={height < 640 ? 'title' : 'hero'}>
          {title}
        </Copy>
        <Copy centred colour={textColour}>
          {text}
        </Copy>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  column: {flexGrow: 1, maxWidth: 480},
  message: {flexGrow: 1, justifyContent: 'center', paddingBottom: space.s},
});
