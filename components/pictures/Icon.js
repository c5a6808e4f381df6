import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';
import {memo} from 'react';
import {palette} from '../../styles/palette';

function Icon({name, size = 24, colour = 'verdigris', style}) {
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

export default memo(Icon);
