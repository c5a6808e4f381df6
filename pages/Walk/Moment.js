import {StyleSheet, View} from 'react-native';
import Card from '../../components/layout/Card';
import {useScreen} from '../../components/layout/useScreen';
import Picture, {PICTURE_RATIO} from '../../components/pictures/Picture';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';

/** What a rehearsal's other parts need of the screen's height. Long lines need less. */
const ROOM_FOR_CARDS = {narrow: 600, wide: 540};
const LEAST_PICTURE = 64;

/** Where in the Mass a response belongs, under its step's window or, on a short screen, beside it. */
export default function Moment({id, step}) {
  const {locale} = useLanguage();
  const {height, isWide, hasLargeText} = useScreen();
  const {cue, moment} = library.get('responses', id);
  const spare = Math.min(
    280,
    (height - ROOM_FOR_CARDS[isWide ? 'wide' : 'narrow']) / PICTURE_RATIO,
  );
  const isTall = spare > 180;
  return (
    <Card
      colour="nave"
      style={[isTall ? arrange.centredStack : arrange.row, styles.moment]}>
      {!hasLargeText && (
        <Picture
          imageKey={step.imageKey}
          width={Math.max(LEAST_PICTURE, isTall ? spare : Math.min(spare, 136))}
        />
      )}
      <View style={arrange.shrink}>
        <Copy centred={isTall} colour="glow" variant="name">
          {step.title[locale]}
        </Copy>
        {cue && (
          <Copy centred={isTall} colour="linen" variant="caption">
            {moment[locale]}
          </Copy>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({moment: {padding: space.m}});
