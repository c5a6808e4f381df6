import {useNavigation} from '@react-navigation/native';
import RowCard from '../../components/buttons/RowCard';
import Icon from '../../components/pictures/Icon';
import Picture from '../../components/pictures/Picture';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage, useSaved} from '../../data/Store/hooks';

/** With a `heading`, it is the dark card that offers a story. */
export default function StoryRow({story, heading, colour, testID}) {
  const {t, locale} = useLanguage();
  const navigation = useNavigation();
  const isRead = story.id in useSaved('stories') && !heading;
  return (
    <RowCard
      colour={heading ? 'nave' : colour}
      label={
        isRead ? t('stories.read', {title: story.title[locale]}) : undefined
      }
      mark={
        isRead ? (
          <Icon colour="emerald" name="check-circle" size={28} />
        ) : undefined
      }
      onPress={() => navigation.navigate('Story', {id: story.id}, {pop: true})}
      picture={
        <Picture
          imageKey={story.imageKey}
          thumbnail
          width={heading ? 80 : 60}
        />
      }
      testID={testID}>
      <Copy colour={heading ? 'glow' : 'sapphire'} variant="tag">
        {heading ?? library.cite(story.ref, locale)}
      </Copy>
      <Copy colour={heading ? 'linen' : 'lead'} variant="name">
        {story.title[locale]}
      </Copy>
    </RowCard>
  );
}
