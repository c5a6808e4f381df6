import {StyleSheet} from 'react-native';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import {useScreen} from '../../../components/layout/useScreen';
import LampNote from '../../../components/text/LampNote';
import {useLanguage} from '../../../data/Store/hooks';
import {space} from '../../../styles/measures';
import Onward from '../boards/Onward';
import Path from './Path';
import {stageName} from './stagePanes';
import {switchbacks} from './switchbacks';

/** The header, the lamp's words and the button. */
const HEIGHT_TAKEN = 274;
const LARGE_NAME_HEIGHT = 84;

function usePathPlan(count) {
  const {columnWidth, height, hasLargeText} = useScreen();
  const fitting = Math.min(140, Math.max(60, (height - HEIGHT_TAKEN) / count));
  const width = columnWidth - 2 * space.m;
  const paneSize = Math.min(fitting * 0.82, width * 0.23);
  return switchbacks({
    count,
    width,
    rise: hasLargeText ? paneSize + LARGE_NAME_HEIGHT : fitting,
    paneSize,
  });
}

/** Between rounds. `results` holds the answers of each round climbed. */
export default function Climb({stages, results, onContinue}) {
  const {t} = useLanguage();
  const plan = usePathPlan(stages.length);
  const next = stages[results.length];
  return (
    <>
      <Column testID="tournament.path">
        <Card colour="nave" style={styles.hill}>
          <Path plan={plan} results={results} stages={stages} />
        </Card>
        <LampNote
          testID="tournament.note"
          text={t(`games.trivia-tournament.before.${next?.id ?? 'results'}`)}
        />
      </Column>
      <Onward
        onPress={onContinue}
        testID="tournament.onward"
        text={next ? stageName(next, t) : t('games.trivia-tournament.lift')}
        tone={next ? 'teal' : 'gold'}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hill: {overflow: 'hidden', padding: space.m},
});
