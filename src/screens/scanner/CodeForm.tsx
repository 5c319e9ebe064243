import Hash from 'lucide-react-native/icons/hash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { TextField } from '../../components/inputs/TextField';
import { useSeminarLookup } from './useSeminarLookup';

export function CodeForm() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const lookup = useSeminarLookup(t('scanner.invalidCode'));

  function handleChangeText(nextText: string) {
    setText(nextText);
    lookup.clearError();
  }

  return (
    <>
      <TextField
        label={t('scanner.codeLabel')}
        hint={t('scanner.codeHint')}
        error={lookup.error}
        icon={Hash}
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={() => lookup.openSeminar(text)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        submitBehavior="submit"
      />
      <Button
        label={t('scanner.open')}
        isLoading={lookup.isLoading}
        onPress={() => lookup.openSeminar(text)}
      />
    </>
  );
}
