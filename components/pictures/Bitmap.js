import {memo} from 'react';
import {Image} from 'react-native';

/** Bundled pictures appear at once. Screen readers get the words beside them instead. */
function Bitmap({width, height = width, style, ...rest}) {
  return (
    <Image
      aria-hidden
      fadeDuration={0}
      resizeMode="contain"
      style={[{width, height}, style]}
      {...rest}
    />
  );
}

export default memo(Bitmap);
