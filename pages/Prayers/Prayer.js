import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import RoundButton from '../../components/buttons/RoundButton';
import Card from '../../components/layout/Card';
import Page from '../../components/layout/Page';
import Drawing from '../../components/pictures/Drawing';
import NaveWindow from '../../components/readers/NaveWindow';
import Reader from '../../components/readers/Reader';
import Copy from '../../components/text/Copy';
import LampNote from '../../components/text/LampNote';
import {library} from '../../data/Library';
import {useActions, useLanguage, useSaved} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';

const AMEN = /^Am[eé]n\.$/;

const stanza = (lines, index) =>
  AMEN.test(lines) ? (
    <Copy colour="sapphire" key={index} variant="title">
      {lines}
    </Copy>
  ) : (
    <Fragment key={index}>
      {index > 0 && <Drawing height={16} name="divider" width={160} />}
      <Copy centred variant="prayer">
        {lines}
      </Copy>
    </Fragment>
  );

export default function Prayer({route}) {
  const {t, locale} = useLanguage();
  const {toggleFavourite} = useActions();
  const prayer = library.get('prayers', route.params.id);
  const isFavourite = prayer.id in useSaved('favourites');
  const heart = (
    <RoundButton
      aria-checked={isFavourite}
      colour="ruby"
      icon={isFavourite ? 'favorite' : 'favorite-border'}
      label={t('prayers.favourite')}
      onPress={() => toggleFavourite(prayer.id)}
      role="switch"
      testID="prayer.favourite"
    />
  );
  return (
    <Page action={heart} isDark testID="prayer" title={prayer.title[locale]}>
      <Reader picture={<NaveWindow imageKey={prayer.window} share={0.3} />}>
        <View style={[arrange.centredStack, styles.words]} testID="prayer.text">
          {prayer.text[locale].split('\n\n').map(stanza)}
        </View>
        <Card colour="honey">
          <LampNote testID="prayer.note" text={prayer.note[locale]} />
        </Card>
      </Reader>
    </Page>
  );
}

const styles = StyleSheet.create({
  words: {marginBottom: space.m, marginHorizontal: -space.s},
});
