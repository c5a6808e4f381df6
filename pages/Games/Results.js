import {View} from 'react-native';
import PillButton from '../../components/buttons/PillButton';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Drawing from '../../components/pictures/Drawing';
import Medal from '../../components/pictures/Medal';
import Star from '../../components/pictures/Star';
import SaintRow from '../../components/saints/SaintRow';
import {useOpenSaint} from '../../components/saints/useOpenSaint';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage, useSaved, useTally} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';

function NewMedals({before}) {
  const {t, locale} = useLanguage();
  const medals = useSaved('medals');
  return library
    .all('medals')
    .filter(({id}) => id in medals && !(id in before))
    .map(medal => (
      <Card
        colour="honey"
        key={medal.id}
        style={arrange.row}
        testID={`results.medal.${medal.id}`}>
        <Medal isEarned medal={medal} size={64} />
        <View style={arrange.fill}>
          <Copy colour="bronze" variant="tag">
            {t('games.newMedal')}
          </Copy>
          <Copy variant="name">{medal.name[locale]}</Copy>
        </View>
      </Card>
    ));
}

function WaitingSaints({ids = []}) {
  const {t} = useLanguage();
  const openSaint = useOpenSaint();
  const stars = useSaved('stars');
  return ids
    .filter(id => !(id in stars))
    .map(id => (
      <SaintRow
        heading={t('saint.starWaiting')}
        key={id}
        onOpen={openSaint}
        saint={library.get('saints', id)}
        testID={`results.saint.${id}`}
      />
    ));
}

export default function Results({
  game: {Keepsake},
  gameId,
  play,
  onReplay,
  onChooseAgain,
}) {
  const {t} = useLanguage();
  const {correct, total} = play.result;
  return (
    <Column testID="results">
      <Card colour="nave" style={arrange.centredStack}>
        {Keepsake ? (
          <Keepsake round={play.round} />
        ) : (
          <Drawing name={`pane-${gameId}`} width={120} />
        )}
        <Copy centred colour="vellum" role="heading" variant="title">
          {t('games.wellDone')}
        </Copy>
        <Copy centred colour="linen" testID="results.summary">
          {t(`games.${gameId}.done`, {count: correct, total})}
        </Copy>
        <View style={arrange.tightRow}>
          <Star size={28} />
          <Copy
            colour="glow"
            style={arrange.shrink}
            testID="results.stars"
            variant="smallLabel">
            {t('saints.starsOf', {
              count: useTally('stars'),
              total: library.ids.saints.length,
            })}
          </Copy>
        </View>
      </Card>
      <NewMedals before={play.medalsBefore} />
      <PillButton
        icon="replay"
        onPress={onReplay}
        testID="results.again"
        text={t('games.again')}
        tone="gold"
      />
      <PillButton
        onPress={onChooseAgain}
        testID="results.choose"
        text={t('games.chooseAgain')}
        tone="light"
      />
      <WaitingSaints ids={play.round.saintIds} />
    </Column>
  );
}
