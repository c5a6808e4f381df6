import {StyleSheet, View} from 'react-native';
import Footer from '../../components/layout/Footer';
import PagerBar from '../../components/readers/PagerBar';
import {palette} from '../../styles/palette';

/** A PagerBar pinned beneath a page on the wall. */
export default function WalkBar(props) {
  return (
    <View style={styles.sill}>
      <Footer>
        <PagerBar colour="emerald" {...props} />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  sill: {
    backgroundColor: palette.linen,
    borderTopColor: palette.ledge,
    borderTopWidth: 1,
  },
});
