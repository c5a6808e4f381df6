import {useActions, useLanguage} from '../../data/Store/hooks';
import {LANGUAGE_NAMES, LOCALES} from '../../logic/localization';
import ChoicePopup from './ChoicePopup';

const CHOICES = LOCALES.map(value => ({value, text: LANGUAGE_NAMES[value]}));

export default function LanguagePopup(props) {
  const {t, locale} = useLanguage();
  const {chooseLocale} = useActions();
  return (
    <ChoicePopup
      choices={CHOICES}
      chosen={locale}
      icon="language"
      onChoose={chooseLocale}
      title={t('common.language')}
      {...props}
    />
  );
}
