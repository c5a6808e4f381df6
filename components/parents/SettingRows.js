import {StyleSheet, View} from 'react-native';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';
import {palette} from '../../styles/palette';
import Tappable from '../buttons/Tappable';
import Card from '../layout/Card';
import {useHasLargeText} from '../layout/useScreen';
import Icon from '../pictures/Icon';
import Copy from '../text/Copy';

/** A card of rows, each `{icon, text, value, colour, onPress, testID}`. */
export default function SettingRows({rows}) {
  const hasRoom = !useHasLargeText();
  return (
    <Card style={styles.card}>
      {rows.map(({icon, text, value, colour = 'pine', ...button}, index) => (
        <Tappable key={button.testID} style={arrange.row} {...button}>
          {hasRoom && <Icon colour={colour} name={icon} size={26} />}
          <View
            style={[arrange.tightRow, styles.line, index > 0 && styles.ruled]}>
            <View style={styles.words}>
              <Copy colour={colour} style={arrange.shrink} variant="label">
                {text}
              </Copy>
              {value && (
                <Copy colour="slate" style={arrange.shrink} variant="note">
                  {value}
                </Copy>
              )}
            </View>
            <Icon colour={colour} name="chevron-right" size={28} />
          </View>
        </Tappable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, paddingLeft: space.l},
  line: {
    flex: 1,
    minHeight: 60,
    paddingRight: space.s,
    paddingVertical: space.s,
  },
  ruled: {borderTopColor: palette.wall, borderTopWidth: 1.5},
  words: {
    alignItems: 'center',
    columnGap: space.s,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
