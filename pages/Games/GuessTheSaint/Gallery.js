import {StyleSheet, View} from 'react-native';
import Badge from '../../../components/dragging/Badge';
import Settle from '../../../components/dragging/Settle';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import {useScreen} from '../../../components/layout/useScreen';
import Picture from '../../../components/pictures/Picture';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';
import {answerTo} from '../../../logic/questions';
import {space} from '../../../styles/measures';
import Onward from '../boards/Onward';

function useNicheWidth(count) {
  const {columnWidth, hasLargeText} = useScreen();
  const room = columnWidth - 2 * space.l + space.s;
  const narrowest = count > 3 ? 108 : 130;
  const fitting = Math.floor(room / (hasLargeText ? 220 : narrowest));
  const columns = Math.min(fitting, count > 6 ? 4 : 3);
  return Math.floor(room / columns) - space.s;
}

/** The round's windows side by side, all clear. A tick marks each that the child named. */
export default function Gallery({riddles, results, onContinue}) {
  const {t} = useLanguage();
  const width = useNicheWidth(riddles.length);
  return (
    <>
      <Column style={styles.tall} testID="guess.gallery">
        <Card colour="nave" style={[styles.tall, styles.nave]}>
          <Copy centred colour="vellum" role="heading" variant="head">
            {t('games.guess-the-saint.allClear')}
          </Copy>
          <View style={styles.windows}>
            {riddles.map((riddle, index) => (
              <Settle
                delay={index * 110}
                key={riddle.id}
                scale={0.8}
                style={[styles.niche, {width}]}>
                <View>
                  <Picture
                    imageKey={riddle.imageKey}
                    thumbnail={width < 140}
                    width={Math.min(width, 180) - space.s}
                  />
                  {results[index] && (
                    <View style={styles.sill}>
                      <Badge kind="placed" />
                    </View>
                  )}
                </View>
                <Copy centred colour="glow" variant="tag">
                  {answerTo(riddle)}
                </Copy>
              </Settle>
            ))}
          </View>
        </Card>
      </Column>
      <Onward
        onPress={onContinue}
        testID="guess.finish"
        text={t('common.finish')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tall: {flexGrow: 1},
  nave: {gap: space.l, justifyContent: 'center'},
  windows: {
    columnGap: space.s,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: space.l,
  },
  sill: {bottom: space.l, position: 'absolute', right: 0},
  niche: {alignItems: 'center', gap: space.s},
});
