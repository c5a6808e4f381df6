import {StyleSheet} from 'react-native';
import Settle from '../../../components/dragging/Settle';
import Drawing from '../../../components/pictures/Drawing';

/** Light that opens out behind whatever its parent centres. */
export default function Rays({size, delay}) {
  return (
    <Settle delay={delay} scale={0.6} style={styles.rays}>
      <Drawing name="sunburst" width={size} />
    </Settle>
  );
}

const styles = StyleSheet.create({
  rays: {pointerEvents: 'none', position: 'absolute'},
});
