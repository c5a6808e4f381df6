import Card from '../../../components/layout/Card';
import Icon from '../../../components/pictures/Icon';
import Copy from '../../../components/text/Copy';
import MassResponse, {MassAnswer} from '../../../components/text/MassResponse';
import {library} from '../../../data/Library';
import {useLanguage} from '../../../data/Store/hooks';
import {withoutAmen} from '../../../logic/walk/words';
import {arrange} from '../../../styles/arrange';
import Posture from './Posture';

function SharedPrayer({id}) {
  const {locale} = useLanguage();
  return (
    <MassAnswer
      testID="walkStep.prayer"
      text={withoutAmen(library.get('prayers', id).text[locale])}
    />
  );
}

function Silence() {
  const {t} = useLanguage();
  return (
    <Card colour="sapphire" style={arrange.row}>
      <Icon colour="glow" name="volume-off" />
      <Copy colour="white" style={arrange.fill} variant="name">
        {t('walk.silence')}
      </Copy>
    </Card>
  );
}

/** What we do and say at this moment, in the order that it comes. */
export default function AtMass({step}) {
  const {posture, prayerId, responseIds, amen, isSilent} = step;
  const said = responseIds.map(id => <MassResponse id={id} key={id} />);
  if (amen) {
    said.splice(
      amen.after,
      0,
      <MassResponse id="great-amen" key="amen" when={amen.when} />,
    );
  }
  return (
    <>
      {posture && <Posture {...posture} />}
      {prayerId && <SharedPrayer id={prayerId} />}
      {said}
      {isSilent && <Silence />}
    </>
  );
}
