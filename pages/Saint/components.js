import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import PillButton from '../../components/buttons/PillButton';
import QuietButton from '../../components/buttons/QuietButton';
import RoundButton from '../../components/buttons/RoundButton';
import AfterFirstFrame from '../../components/layout/AfterFirstFrame';
import {useHasLargeText} from '../../components/layout/useScreen';
import Picture from '../../components/pictures/Picture';
import Life from '../../components/readers/Life';
import SaintRow from '../../components/saints/SaintRow';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage, useTally} from '../../data/Store/hooks';
import {stepFeast} from '../../logic/feastDays';
import {arrange} from '../../styles/arrange';
import {space, target} from '../../styles/measures';
import StoryRow from '../Stories/StoryRow';

export function SaintStory({saint, companion, stories, show}) {
  const {t} = useLanguage();
  return (
    <>
      <Life
        epithet={saint.epithet}
        name={saint.name}
        story={saint.story}
        testID="saint"
      />
      <AfterFirstFrame>
        {companion && (
          <SaintRow
            colour="honey"
            heading={t('saint.sameDay')}
            onOpen={show}
            saint={companion}
            testID="saint.companion"
          />
        )}
        {stories.length > 0 && (
          <Copy role="heading" variant="name">
            {t('common.inTheBible')}
          </Copy>
        )}
        {stories.map(story => (
          <StoryRow
            colour="honey"
            key={story.id}
            story={story}
            testID={`saint.bible.${story.id}`}
          />
        ))}
      </AfterFirstFrame>
    </>
  );
}

export function PaneNews({saint, backToStory}) {
  const {t, locale} = useLanguage();
  const navigation = useNavigation();
  const count = useTally('stars');
  return (
    <>
      <View aria-live="polite" style={arrange.row}>
        <Picture imageKey={saint.imageKey} thumbnail width={88} />
        <View style={arrange.fill}>
          <Copy role="heading" variant="head">
            {t('saint.paneLit')}
          </Copy>
          <Copy variant="note">
            {t(saint.who === 'group' ? 'saint.shine' : 'saint.shines', {
              name: saint.name[locale],
            })}
          </Copy>
          <Copy colour="bronze" testID="saint.stars" variant="smallLabel">
            {t('saints.starsOf', {count, total: library.ids.saints.length})}
          </Copy>
        </View>
      </View>
      <PillButton
        iconAfter="arrow-forward"
        onPress={() =>
          navigation.navigate('RoseWindow', {month: saint.month}, {pop: true})
        }
        testID="saint.seeWindow"
        text={t('saint.seeWindow')}
      />
      <QuietButton
        onPress={backToStory}
        testID="saint.reread"
        text={t('saint.reread')}
      />
    </>
  );
}

function Captioned({caption, style, children}) {
  const hasRoom = !useHasLargeText();
  return (
    <View style={[styles.captioned, style]}>
      {children}
      {hasRoom && (
        <Copy aria-hidden centred colour="slate" variant="caption">
          {caption}
        </Copy>
      )}
    </View>
  );
}

export function MetBar({feast, isMet, meet, showFeast}) {
  const {t, formatFeast} = useLanguage();
  const arrow = (name, icon, other) => (
    <Captioned caption={formatFeast(other, 'short')} style={styles.arrow}>
      <RoundButton
        icon={icon}
        label={formatFeast(other)}
        onPress={() => showFeast(other)}
        size={target.main}
        testID={`saint.${name}`}
        tone="inset"
      />
    </Captioned>
  );
  return (
    <View style={styles.bar}>
      {arrow('previous', 'chevron-left', stepFeast(feast, -1))}
      <Captioned
        caption={t(isMet ? 'saint.paneShines' : 'saint.lightPane')}
        style={arrange.fill}>
        <PillButton
          emblem={isMet ? 'star' : 'star-empty'}
          onPress={meet}
          testID="saint.met"
          text={t(isMet ? 'saint.starred' : 'saint.met')}
          tone={isMet ? 'honey' : 'gold'}
        />
      </Captioned>
      {arrow('next', 'chevron-right', stepFeast(feast, 1))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: space.xs},
  captioned: {gap: space.xs},
  arrow: {alignItems: 'center', width: 62},
});
