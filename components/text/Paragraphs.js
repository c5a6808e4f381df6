import {View} from 'react-native';
import {arrange} from '../../styles/arrange';
import AfterFirstFrame from '../layout/AfterFirstFrame';
import Copy from './Copy';

/** Under a picture, a phone has room for no more than these at first. */
const FIRST_SHOWN = 2;

export default function Paragraphs({
  text,
  testID,
  variant = 'story',
  ...copyProps
}) {
  const paragraphs = text.split('\n\n').map((paragraph, index) => (
    <Copy key={index} variant={variant} {...copyProps}>
      {paragraph}
    </Copy>
  ));
  return (
    <View style={arrange.stack} testID={testID}>
      {paragraphs.slice(0, FIRST_SHOWN)}
      <AfterFirstFrame>{paragraphs.slice(FIRST_SHOWN)}</AfterFirstFrame>
    </View>
  );
}
