import {StyleSheet, View} from 'react-native';
import Tappable from '../../components/buttons/Tappable';
import {TONE_INKS, toneSurfaces} from '../../components/buttons/tones';
import AfterFirstFrame from '../../components/layout/AfterFirstFrame';
import Card from '../../components/layout/Card';
import {useScreen} from '../../components/layout/useScreen';
import Drawing from '../../components/pictures/Drawing';
import Star from '../../components/pictures/Star';
import StoneWindow, {
  SURROUND_RATIO,
} from '../../components/pictures/StoneWindow';
import SaintRow from '../../components/saints/SaintRow';
import {useOpenSaint} from '../../components/saints/useOpenSaint';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage, useSaved, useToday} from '../../data/Store/hooks';
import {feastOf, feastOn, hasBonusSaint, LEAP_DAY} from '../../logic/feastDays';
import {arrange} from '../../styles/arrange';
import {radius, space, target} from '../../styles/measures';
import {BADGE_WIDTH, StarsBadge, StreakBadge} from './badges';

const CARDS_HEIGHT = 550;
const COMPANION_HEIGHT = 100;

function SaintCard({saint, onOpen}) {
  const {t, locale, formatFeast} = useLanguage();
  const {hasLargeText} = useScreen();
  const isMet = saint.id in useSaved('stars');
  const name = saint.name[locale];
  const tone = isMet ? 'honey' : 'gold';
  return (
    <Card onPress={onOpen} style={styles.card} testID="today.saint">
      <Copy
        testID="today.saint.name"
        variant={name.length > 22 ? 'head' : 'title'}>
        {name}
      </Copy>
      <View style={styles.details}>
        <View style={hasLargeText ? styles.wholeLine : styles.feast}>
          <Copy variant="note">
            {t('today.feast', {date: formatFeast(feastOf(saint))})}
          </Copy>
          <Copy colour="bronze" testID="today.saint.star" variant="tag">
            {t(isMet ? 'saint.starEarned' : 'saint.starWaiting')}
          </Copy>
        </View>
        <View style={[arrange.tightRow, styles.meet, toneSurfaces[tone]]}>
          <Star isLit={isMet} size={24} />
          <Copy colour={TONE_INKS[tone]} variant="label">
            {t(isMet ? 'today.reread' : 'today.meet')}
          </Copy>
        </View>
      </View>
    </Card>
  );
}

/** On a short phone the window shrinks first, so that saint, word and verse stay in view. */
function Sill({saint, hasCompany, onOpen}) {
  const {height, columnWidth, hasLargeText, isWide} = useScreen();
  const betweenBadges = columnWidth - 2 * BADGE_WIDTH + space.l;
  const aboveCards =
    (height - CARDS_HEIGHT - (hasCompany ? COMPANION_HEIGHT : 0)) /
    SURROUND_RATIO;
  const width = isWide
    ? 260
    : Math.max(124, Math.min(betweenBadges, aboveCards, 360));
  return (
    <View style={styles.sill}>
      <AfterFirstFrame>
        <Drawing name="sunburst" style={styles.sunburst} width={520} />
      </AfterFirstFrame>
      {!hasLargeText && <StreakBadge />}
      <Tappable aria-hidden onPress={onOpen} tabIndex={-1}>
        <StoneWindow imageKey={saint.imageKey} style={{width}} />
      </Tappable>
      {!hasLargeText && <StarsBadge />}
    </View>
  );
}

export default function SaintOfTheDay() {
  const {t, formatFeast} = useLanguage();
  const {hasLargeText} = useScreen();
  const openSaint = useOpenSaint();
  const today = useToday();
  const [saint, second] = library.saintsOn(feastOn(today));
  const open = () => openSaint(saint.id);
  const companion = (other, heading, testID) => (
    <SaintRow
      heading={heading}
      onOpen={openSaint}
      pictureWidth={36}
      saint={other}
      testID={testID}
    />
  );
  return (
    <>
      <View>
        <Sill
          hasCompany={second || hasBonusSaint(today)}
          onOpen={open}
          saint={saint}
        />
        <SaintCard onOpen={open} saint={saint} />
      </View>
      {second && companion(second, t('today.alsoToday'), 'today.secondSaint')}
      {hasBonusSaint(today) &&
        companion(
          library.saintsOn(LEAP_DAY)[0],
          t('today.bonus', {date: formatFeast(LEAP_DAY)}),
          'today.bonusSaint',
        )}
      {hasLargeText && (
        <View style={styles.badges}>
          <StreakBadge isRoomy />
          <StarsBadge isRoomy />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sill: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    marginHorizontal: -space.m,
  },
  sunburst: {
    bottom: -130,
    left: '50%',
    marginLeft: -260,
    pointerEvents: 'none',
    position: 'absolute',
  },
  card: {gap: space.xs, paddingVertical: space.m},
  details: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
  },
  feast: {flexBasis: 110, flexGrow: 1},
  wholeLine: {width: '100%'},
  meet: {
    borderRadius: radius.sheet,
    minHeight: target.least,
    paddingHorizontal: space.l,
  },
  badges: {alignItems: 'flex-start', flexDirection: 'row'},
});
