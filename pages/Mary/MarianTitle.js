import Page from '../../components/layout/Page';
import Life from '../../components/readers/Life';
import NaveWindow from '../../components/readers/NaveWindow';
import Reader from '../../components/readers/Reader';
import {library} from '../../data/Library';
import {useLanguage} from '../../data/Store/hooks';

export default function MarianTitle({route}) {
  const {t} = useLanguage();
  const {imageKey, title, caption, story} = library.get(
    'mary',
    route.params.id,
  );
  return (
    <Page isDark testID="marianTitle" title={t('mary.titles')}>
      <Reader picture={<NaveWindow imageKey={imageKey} />}>
        <Life
          epithet={caption}
          name={title}
          story={story}
          testID="marianTitle"
        />
      </Reader>
    </Page>
  );
}
