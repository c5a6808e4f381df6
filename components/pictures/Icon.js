import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';
import {palette} from '../../styles/palette';

export default function Icon({name, size = 24, colour = 'verdigris', style}) {
  return (
    <MaterialIcons
      aria-hidden
      color={palette[colour]}
      name={name}
      size={size}
      style={style}
    />
  );
}
