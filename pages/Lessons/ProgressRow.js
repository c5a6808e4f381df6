import {StyleSheet} from 'react-native';
import RowCard from '../../components/buttons/RowCard';
import ProgressBar from '../../components/layout/ProgressBar';
import {useScreen} from '../../components/layout/useScreen';
import Icon from '../../components/pictures/Icon';
import Pane from '../../components/pictures/Pane';
import Copy from '../../components/text/Copy';
import {space} from '../../styles/measures';

export default function ProgressRow({
  emblem,
  hue,
  title,
  caption,
  done,
  total,
  ...button
}) {
  // On a narrow phone the pane gives way, so that long words stay whole.
  const paneSize = useScreen().width < 360 ? 44 : 72;
  return (
    <RowCard
      mark={
        done === total ? (
          <Icon colour="emerald" name="check-circle" size={28} />
        ) : undefined
      }
      picture={<Pane emblem={emblem} hue={hue} size={paneSize} />}
      {...button}>
      <Copy variant="name">{title}</Copy>
      <Copy colour="slate" variant="caption">
        {caption}
      </Copy>
      <ProgressBar done={done} style={styles.progress} total={total} />
    </RowCard>
  );
}

const styles = StyleSheet.create({progress: {marginTop: space.xs}});
