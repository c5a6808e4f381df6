import {View} from 'react-native';
import {arrange} from '../../styles/arrange';
import Copy from './Copy';

export default function Paragraphs({
  text,
  testID,
  variant = 'story',
  ...copyProps
}) {
  return (
    <View style={arrange.stack} testID={testID}>
      {text.split('\n\n').map((paragraph, index) => (
        <Copy key={index} variant={variant} {...copyProps}>
          {paragraph}
        </Copy>
      ))}
    </View>
  );
}
