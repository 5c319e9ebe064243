import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/cards/RowGroup';
import { languages } from '../../i18n/language';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  appearanceChosen,
  languageChosen,
  selectAppearance,
  selectLanguageSetting,
} from '../../redux/slices/settings-slice';
import { ChoiceRow } from './ChoiceRow';

export function DisplaySettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguageSetting);
  const appearance = useAppSelector(selectAppearance);

  const systemOption = {
    value: 'system',
    label: t('settings.options.system'),
    description: t('settings.systemDescription'),
  } as const;

  return (
    <RowGroup>
      <ChoiceRow
        icon={Languages}
        label={t('settings.language')}
        options={[
          systemOption,
          ...languages.map(value => ({
            value,
            label: t(`settings.options.${value}`),
          })),
        ]}
        value={language}
        onChange={value => dispatch(languageChosen(value))}
      />
      <ChoiceRow
        icon={Moon}
        label={t('settings.appearance')}
        options={[
          systemOption,
          { value: 'light', label: t('settings.options.light') },
          { value: 'dark', label: t('settings.options.dark') },
        ]}
        value={appearance}
        onChange={value => dispatch(appearanceChosen(value))}
      />
    </RowGroup>
  );
}
