import Star from 'lucide-react-native/icons/star';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import { getVisibleError } from '../../components/forms/field-error';
import { FieldMessage } from '../../components/inputs/FieldMessage';
import { Icon } from '../../components/text/Icon';
import { radii, sizes, spacing } from '../../themes/metrics';

const ratings = [1, 2, 3, 4, 5] as const;

export function RatingField() {
  const { t } = useTranslation();
  const { input, meta } = useField<number>('rating');
  const chosenRating = ratings.find(rating => rating === input.value);

  return (
    <View style={styles.field}>
      <View
        role="radiogroup"
        aria-label={t('settings.feedback.rating')}
        style={styles.stars}
      >
        {ratings.map(rating => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === chosenRating}
            aria-label={t('settings.feedback.stars', { count: rating })}
            onPress={() => input.onChange(rating)}
            style={styles.star}
          >
            <Icon
              glyph={Star}
              size={34}
              color={rating <= input.value ? 'success' : 'controlBorder'}
              isFilled={rating <= input.value}
            />
          </Touchable>
        ))}
      </View>
      <FieldMessage
        error={getVisibleError(meta)}
        hint={t(`settings.feedback.ratings.${chosenRating ?? 'none'}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: spacing.xs },
  stars: { flexDirection: 'row' },
  star: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
