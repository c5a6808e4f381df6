import {StyleSheet, View} from 'react-native';
import {library} from '../../data/Library';
import {useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';
import Card from '../layout/Card';
import Icon from '../pictures/Icon';
import Copy from './Copy';

function Voice({icon, colour, text}) {
  return (
    <View style={arrange.tightRow}>
      <Icon colour={colour} name={icon} size={20} />
      <Copy colour={colour} style={arrange.fill} variant="tag">
        {text}
      </Copy>
    </View>
  );
}

/** The cue on vellum and our answer on sapphire. Where no cue is spoken, the moment is named. */
export default function MassResponse({id}) {
  const {t, locale} = useLanguage();
  const {
    moment,
    speaker = 'priest',
    cue,
    answer,
    note,
  } = library.get('responses', id);
  return (
    <View style={styles.exchange} testID={`response.${id}`}>
      <Card colour="vellum" style={[styles.bubble, styles.cue]}>
        <Voice
          colour="ruby"
          icon={cue ? 'record-voice-over' : 'schedule'}
          text={t(cue ? `mass.${speaker}` : 'mass.when')}
        />
        <Copy variant="note">{(cue ?? moment)[locale]}</Copy>
      </Card>
      <Card colour="sapphire" style={[styles.bubble, styles.answer]}>
        <Voice colour="glow" icon="groups" text={t('mass.weSay')} />
        <Copy colour="white" variant="name">
          {answer[locale]}
        </Copy>
        {note && (
          <Copy colour="haze" variant="caption">
            {note[locale]}
          </Copy>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: {gap: space.s},
  bubble: {gap: space.xs, paddingVertical: space.m},
  cue: {borderBottomLeftRadius: space.xs, marginRight: space.xl},
  answer: {borderBottomRightRadius: space.xs, marginLeft: space.xl},
});
