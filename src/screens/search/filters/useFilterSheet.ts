import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

interface FilterTexts {
  name: string;
  /** Undefined while the filter is not set. */
  value: string | undefined;
  /** What an unset filter means, such as "All topics". */
  anyValue: string;
}

/** Returns the props that connect a filter's `FilterChip` with its `BottomSheet`. */
export function useFilterSheet({ name, value, anyValue }: FilterTexts) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  // The sheet must not return after the screen that a link or a notification has opened.
  useFocusEffect(useCallback(() => () => setIsVisible(false), []));

  return {
    chipProps: {
      label: value ?? name,
      accessibilityLabel: t('search.filterLabel', {
        name,
        value: value ?? anyValue,
      }),
      isActive: value !== undefined,
      onPress: () => setIsVisible(true),
    },
    sheetProps: { isVisible, title: name, onClose: () => setIsVisible(false) },
  };
}
