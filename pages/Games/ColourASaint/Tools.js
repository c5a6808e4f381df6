import {StyleSheet, View} from 'react-native';
import PillButton from '../../../components/buttons/PillButton';
import RoundButton from '../../../components/buttons/RoundButton';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';

export default function Tools({painting, lens, onSave}) {
  const {t} = useLanguage();
  const isBlank = !painting.progress.done;
  return (
    <View style={arrange.wrappingRow}>
      <RoundButton
        disabled={isBlank}
        icon="cleaning-services"
        label={t('games.colour-a-saint.startAgain')}
        onPress={painting.startAgain}
        testID="colouring.startAgain"
      />
      <RoundButton
        disabled={!painting.canUndo}
        icon="undo"
        label={t('games.colour-a-saint.undo')}
        onPress={painting.undo}
        testID="colouring.undo"
      />
      <RoundButton
        icon={lens.isZoomed ? 'zoom-out' : 'zoom-in'}
        label={t(
          `games.colour-a-saint.${lens.isZoomed ? 'zoomOut' : 'zoomIn'}`,
        )}
        onPress={lens.toggle}
        testID="colouring.zoom"
        tone={lens.isZoomed ? 'teal' : 'light'}
      />
      <PillButton
        disabled={isBlank}
        onPress={onSave}
        style={styles.save}
        testID="colouring.save"
        text={t('games.colour-a-saint.save')}
        tone={painting.progress.isComplete ? 'gold' : 'teal'}
      />
    </View>
  );
}

const styles = StyleSheet.create({save: {flexGrow: 1}});
