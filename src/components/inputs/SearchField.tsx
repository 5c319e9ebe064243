import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../buttons/IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends Omit<InputBoxProps, 'trailing'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name, unless `aria-label` is given. */
  placeholder: string;
}

export function SearchField(inputProps: SearchFieldProps) {
  const { t } = useTranslation();

  return (
    <InputBox
      icon={Search}
      role="searchbox"
      aria-label={inputProps.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...inputProps}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            iconColor="textSecondary"
            accessibilityLabel={t('common.clearInput')}
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
    />
  );
}
