import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../../../components/inputs/SearchField';
import { MAX_SEARCH_TEXT_LENGTH } from '../../../services/search/search-filters';

const DEBOUNCE_MS = 300;

interface SearchTextFieldProps {
  text: string;
  /** Receives the trimmed text after a pause in typing, and at once on submitting or clearing. */
  onCommit: (text: string) => void;
}

export function SearchTextField({ text, onCommit }: SearchTextFieldProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(text);
  const [previousText, setPreviousText] = useState(text);
  const trimmedDraft = draft.trim();

  // Reset and the map change `text` from outside.
  if (text !== previousText) {
    setPreviousText(text);
    if (text !== trimmedDraft) {
      setDraft(text);
    }
  }

  const commitDraft = useEffectEvent(() => onCommit(trimmedDraft));
  useEffect(() => {
    if (trimmedDraft !== text) {
      const timer = setTimeout(() => commitDraft(), DEBOUNCE_MS);
      return () => clearTimeout(timer);
    }
  }, [trimmedDraft, text]);

  function handleChangeText(nextDraft: string) {
    setDraft(nextDraft);
    if (nextDraft === '') {
      onCommit('');
    }
  }

  return (
    <SearchField
      placeholder={t('search.placeholder')}
      value={draft}
      maxLength={MAX_SEARCH_TEXT_LENGTH}
      onChangeText={handleChangeText}
      onSubmitEditing={() => onCommit(trimmedDraft)}
    />
  );
}
