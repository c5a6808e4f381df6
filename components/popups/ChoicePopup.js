import PillButton from '../buttons/PillButton';
import Grid from '../layout/Grid';
import {useHasLargeText} from '../layout/useScreen';
import Popup from './Popup';

/** Lists every value at once. Each of `choices` is `{value, text}`; a null value means off. */
export default function ChoicePopup({
  choices,
  chosen,
  onChoose,
  columns = 1,
  testID,
  ...frame
}) {
  const hasLargeText = useHasLargeText();
  function choose(value) {
    frame.onClose();
    onChoose(value);
  }
  return (
    <Popup testID={`${testID}.choices`} {...frame}>
      <Grid columns={hasLargeText ? 1 : columns} gap={8}>
        {choices.map(({value, text}) => (
          <PillButton
            aria-checked={value === chosen}
            icon={value === chosen ? 'check' : undefined}
            key={text}
            onPress={() => choose(value)}
            role="radio"
            testID={`${testID}.${value ?? 'off'}`}
            text={text}
            tone={value === chosen ? 'teal' : 'light'}
          />
        ))}
      </Grid>
    </Popup>
  );
}
