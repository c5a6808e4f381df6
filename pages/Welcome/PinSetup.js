import {StyleSheet, View} from 'react-native';
import PillButton from '../../components/buttons/PillButton';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import {useScreen} from '../../components/layout/useScreen';
import NewPin from '../../components/parents/NewPin';
import Icon from '../../components/pictures/Icon';
import Copy from '../../components/text/Copy';
import {useActions, useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';

export default function PinSetup() {
  const {t} = useLanguage();
  const {finishWelcome} = useActions();
  // A short phone needs the room for the last row of keys.
  const isShort = useScreen().height < 660;
  return (
    <Page testID="pinSetup" title={t('common.grownUps')}>
      <Column style={isShort && styles.shortColumn}>
        <Card style={[arrange.stack, isShort ? styles.shortWhy : styles.why]}>
          <View style={arrange.row}>
            {!isShort && <Icon name="lock" size={28} />}
            <Copy style={arrange.fill} variant="note">
              {t('welcome.whyPin')}
            </Copy>
          </View>
          <PillButton
            iconAfter="arrow-forward"
            onPress={finishWelcome}
            testID="pinSetup.skip"
            text={t('welcome.skip')}
            tone="inset"
          />
        </Card>
        <NewPin onChosen={finishWelcome} />
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  why: {marginBottom: space.s},
  shortWhy: {gap: space.s, padding: space.m},
  shortColumn: {gap: space.s, paddingTop: space.s},
});
