import NewPin from '../../components/parents/NewPin';
import ChoicePopup from '../../components/popups/ChoicePopup';
import LanguagePopup from '../../components/popups/LanguagePopup';
import Popup from '../../components/popups/Popup';
import {useActions, useLanguage, useSaved} from '../../data/Store/hooks';
import {BREAK_CHOICES, LIMIT_CHOICES} from '../../logic/screenTime';
import ResetPopup from './ResetPopup';

export const minutesText = (t, setting, minutes) =>
  minutes
    ? t(`parent.minutes.${setting}`, {minutes})
    : t(`parent.off.${setting}`);

function MinutesPopup({setting, values, ...frame}) {
  const {t} = useLanguage();
  const choices = [null, ...values].map(value => ({
    value,
    text: minutesText(t, setting, value),
  }));
  return (
    <ChoicePopup choices={choices} title={t(`parent.${setting}`)} {...frame} />
  );
}

function LimitPopup(props) {
  const {dailyLimitMin} = useSaved('settings');
  return (
    <MinutesPopup
      chosen={dailyLimitMin}
      columns={2}
      icon="hourglass-bottom"
      onChoose={useActions().chooseLimit}
      setting="limit"
      values={LIMIT_CHOICES}
      {...props}
    />
  );
}

function BreakPopup(props) {
  const {breakEveryMin} = useSaved('settings');
  return (
    <MinutesPopup
      chosen={breakEveryMin}
      icon="alarm"
      onChoose={useActions().chooseBreak}
      setting="break"
      values={BREAK_CHOICES}
      {...props}
    />
  );
}

function ChangePinPopup({onClose}) {
  const {t} = useLanguage();
  const {raiseNotice} = useActions();
  function confirm() {
    onClose();
    raiseNotice('pinChanged');
  }
  return (
    <Popup
      icon="dialpad"
      onClose={onClose}
      testID="pinPad"
      title={t('parent.changePin')}>
      <NewPin onChosen={confirm} />
    </Popup>
  );
}

export const POPUPS = {
  limit: LimitPopup,
  break: BreakPopup,
  language: LanguagePopup,
  changePin: ChangePinPopup,
  reset: ResetPopup,
};
