import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ScalePressable } from '../../../components/common/ScalePressable';
import { Star, STAR_VALUES } from '../../../components/common/StarRating';
import { ThemedText } from '../../../components/common/ThemedText';
import { formatQuantity } from '../../../domain/formatting';
import type { TagFormValues } from '../../../domain/tagForm';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';

export function RatingField() {
  const styles = useThemedStyles(buildStyles);
  const { field } = useController<TagFormValues, 'rating'>({ name: 'rating' });

  return (
    <View style={styles.row}>
      <ThemedText variant="controlMedium">Rating</ThemedText>
      <View aria-label="Rating" role="radiogroup" style={styles.stars}>
        {STAR_VALUES.map(value => (
          <ScalePressable
            accessibilityHint={value === field.value ? 'Clears the rating' : undefined}
            aria-checked={value === field.value}
            aria-label={formatQuantity(value, 'star')}
            key={value}
            onPress={() => field.onChange(value === field.value ? null : value)}
            role="radio"
            style={styles.star}
          >
            <Star isFilled={value <= (field.value ?? 0)} size={32} />
          </ScalePressable>
        ))}
      </View>
    </View>
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      marginVertical: -spacing.space4,
      paddingLeft: spacing.space4,
    },
    stars: { flexDirection: 'row' },
    star: { alignItems: 'center', height: 44, justifyContent: 'center', width: 44 },
  });
