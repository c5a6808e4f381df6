import {useState} from 'react';
import Tappable from '../../components/buttons/Tappable';
import Page from '../../components/layout/Page';
import LargePicture from '../../components/popups/LargePicture';
import NaveWindow from '../../components/readers/NaveWindow';
import PagedReader from '../../components/readers/PagedReader';
import SaintRow from '../../components/saints/SaintRow';
import {useOpenSaint} from '../../components/saints/useOpenSaint';
import Copy from '../../components/text/Copy';
import Paragraphs from '../../components/text/Paragraphs';
import {library} from '../../data/Library';
import {useLanguage} from '../../data/Store/hooks';

function StoryPages({story, onEnlarge, onFinish}) {
  const {t, locale} = useLanguage();
  const openSaint = useOpenSaint();
  const [page, setPage] = useState(0);
  const saintIds = page === story.pages.length - 1 ? story.saintIds : [];
  const picture = (
    <Tappable
      label={t('stories.enlarge')}
      onPress={onEnlarge}
      testID="story.window">
      <NaveWindow imageKey={story.imageKey} share={0.36} />
    </Tappable>
  );
  return (
    <PagedReader
      count={story.pages.length}
      finishText={t('stories.questions')}
      onFinish={onFinish}
      onTurn={setPage}
      page={page}
      picture={picture}
      testID="story">
      <Copy colour="sapphire" testID="story.reference" variant="tag">
        {library.cite(story.ref, locale)}
      </Copy>
      <Paragraphs testID="story.text" text={story.pages[page][locale]} />
      {saintIds.map(id => (
        <SaintRow
          colour="honey"
          key={id}
          onOpen={openSaint}
          saint={library.get('saints', id)}
          testID={`story.saint.${id}`}
        />
      ))}
    </PagedReader>
  );
}

export default function Story({
  route: {
    params: {id},
  },
  navigation,
}) {
  const {locale} = useLanguage();
  const [isLarge, setIsLarge] = useState(false);
  const story = library.get('stories', id);
  return (
    <Page
      isDark
      popup={
        isLarge && (
          <LargePicture
            imageKey={story.imageKey}
            onClose={() => setIsLarge(false)}
          />
        )
      }
      testID="story"
      title={story.title[locale]}>
      <StoryPages
        key={id}
        onEnlarge={() => setIsLarge(true)}
        onFinish={() => navigation.navigate('StoryQuestions', {id})}
        story={story}
      />
    </Page>
  );
}
