import {target} from '../../styles/measures';
import {useScreen} from '../layout/useScreen';
import PillButton from './PillButton';
import RoundButton from './RoundButton';

/** Shows its `text` on screens at least `roomForWords` wide; otherwise, and with large text, only an arrow. */
export default function ForwardButton({text, roomForWords, ...rest}) {
  const {width, hasLargeText} = useScreen();
  return width < roomForWords || hasLargeText ? (
    <RoundButton
      icon="arrow-forward"
      label={text}
      size={target.main}
      {...rest}
    />
  ) : (
    <PillButton iconAfter="arrow-forward" text={text} {...rest} />
  );
}
