import CardFace from '../../../components/dragging/CardFace';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';
import {HANDFUL} from '../../../logic/games/rosaryBuilder';
import PlacingBoard from '../boards/placing/PlacingBoard';
import {useStage} from '../boards/placing/useStage';
import {LAYOUTS} from './layouts';
import Scene from './Scene';

const prayerCard = card => <CardFace card={card} isRow pictureWidth={34} />;

/** The opening or the decade. The lamp begins each prayer as it is placed. */
export default function Stretch({round: {mystery}, puzzle: {stretch}, turn}) {
  const {t} = useLanguage();
  const {isShort, isBeside} = useStage();
  const say = (key, values) => t(`games.rosary-builder.${key}`, values);
  const announcement = say('announcement', {
    place: say(`sets.${mystery.set}.nth`, {
      ordinal: say(`ordinals.${mystery.number}`),
    }),
    mystery: say(`mysteries.${mystery.id}`),
  });
  const words = {
    prompt: say(`${stretch}.prompt`),
    hint: ({key}) => say(`hints.${key}`),
    praise: place => place.words ?? announcement,
    closing: stretch === 'decade' ? announcement : say('opening.closing'),
  };
  return (
    <PlacingBoard
      handSize={isShort && !isBeside ? HANDFUL / 2 : HANDFUL}
      isOrdered
      renderCard={prayerCard}
      turn={turn}
      words={words}>
      {!isShort && (
        <Copy centred colour="vellum" role="heading" variant="head">
          {say(`${stretch}.name`)}
        </Copy>
      )}
      <Scene
        imageKey={mystery.imageKey}
        layout={LAYOUTS[stretch]}
        placing={turn.placing}
      />
    </PlacingBoard>
  );
}
