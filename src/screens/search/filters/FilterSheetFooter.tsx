import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { spacing } from '../../../themes/metrics';

interface FilterSheetFooterProps {
  resultCount: number | undefined;
  canClear: boolean;
  onClear: () => void;
  onClose: () => void;
}

/** A choice applies at once, so the main button can name the number of results behind the sheet. */
export function FilterSheetFooter({
  resultCount,
  canClear,
  onClear,
  onClose,
}: FilterSheetFooterProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.footer}>
      <Button
        variant="link"
        label={t('search.clear')}
        isDisabled={!canClear}
        onPress={onClear}
      />
      <Button
        label={
          resultCount === undefined
            ? t('search.showResults')
            : t('search.showCount', { count: resultCount })
        }
        onPress={onClose}
        style={styles.mainButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainButton: { flexGrow: 1, maxWidth: '100%' },
});
