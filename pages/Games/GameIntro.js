import RowCard from '../../components/buttons/RowCard';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import {useScreen} from '../../components/layout/useScreen';
import Drawing from '../../components/pictures/Drawing';
import Emblem from '../../components/pictures/Emblem';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';

export default function GameIntro({game, gameId, onChoose}) {
  const {t, locale} = useLanguage();
  const {columnWidth, height} = useScreen();
  const isRoomy = columnWidth > 560 && height >= 700;
  return (
    <Column>
      <Card colour="nave" style={arrange.centredStack}>
        <Drawing
          name={`pane-${gameId}`}
          width={isRoomy ? height * 0.27 : 120}
        />
        <Copy centred colour="linen" testID="game.how">
          {t(`games.${gameId}.how`)}
        </Copy>
      </Card>
      {game.choices({t, locale, library}).map(choice => (
        <RowCard
          key={choice.id}
          onPress={() => onChoose(choice.id)}
          picture={<Emblem name={choice.emblem} size={isRoomy ? 72 : 48} />}
          testID={`game.choice.${choice.id}`}>
          <Copy variant={isRoomy ? 'title' : 'name'}>{choice.text}</Copy>
          {choice.caption && (
            <Copy colour="slate" variant={isRoomy ? 'body' : 'caption'}>
              {choice.caption}
            </Copy>
          )}
        </RowCard>
      ))}
    </Column>
  );
}
