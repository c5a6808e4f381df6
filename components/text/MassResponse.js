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

/** What we all say, on sapphire. */
export function MassAnswer({text, testID, children}) {
  const {t} = useLanguage();
  return (
    <Card
      colour="sapphire"
      style={[styles.bubble, styles.answer]}
      testID={testID}>
      <Voice colour="glow" icon="groups" text={t('mass.weSay')} />
      <Copy colour="white" variant="name">
        {text}
      </Copy>
      {children}
    </Card>
  );
}

/**
 * The cue on vellum and our answer on sapphire. Where no cue is spoken, the
 * moment is named; `when` names another. `alsoIn` adds a second language, and
 * `wrapAnswer` may hide or move the answer.
 */
export default function MassResponse({
  id,
  when,
  alsoIn,
  wrapAnswer = card => card,
}) {
  const {t, locale} = useLanguage();
  const {
    moment,
    speaker = 'priest',
    cue,
    answer,
    note,
  } = library.get('responses', id);
  const opening = when ?? cue ?? moment;
  const isSpoken = opening === cue;
  const echo = (text, colour) =>
    alsoIn && (
      <Copy
        accessibilityLanguage={alsoIn}
        colour={colour}
        lang={alsoIn}
        variant="note">
        {text[alsoIn]}
      </Copy>
    );
  return (
    <View aria-live="polite" style={styles.exchange} testID={`response.${id}`}>
      <Card colour="vellum" style={[styles.bubble, styles.cue]}>
        <Voice
          colour="ruby"
          icon={isSpoken ? 'record-voice-over' : 'schedule'}
          text={t(isSpoken ? `mass.${speaker}` : 'mass.when')}
        />
        <Copy variant="note">{opening[locale]}</Copy>
        {isSpoken && echo(cue, 'sapphire')}
      </Card>
      {wrapAnswer(
        <MassAnswer text={answer[locale]}>
          {echo(answer, 'glow')}
          {note && (
            <Copy colour="haze" variant="caption">
              {note[locale]}
            </Copy>
          )}
        </MassAnswer>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: {gap: space.s},
  bubble: {gap: space.xs, paddingVertical: space.m},
  cue: {borderBottomLeftRadius: space.xs, marginRight: space.xl},
  answer: {borderBottomRightRadius: space.xs, marginLeft: space.xl},
});
