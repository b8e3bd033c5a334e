import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5];

interface StarRatingProps {
  rating: number;
  size?: number;
}

export function StarRating({ rating, size = 15 }: StarRatingProps) {
  return (
    <View accessible aria-label={`${rating} of 5 stars`} role="img" style={styles.row}>
      {STAR_VALUES.map(value => (
        <Star isFilled={value <= rating} key={value} size={size} />
      ))}
    </View>
  );
}

interface StarProps {
  isFilled: boolean;
  size: number;
}

export function Star({ isFilled, size }: StarProps) {
  return (
    <Icon
      color={isFilled ? 'ratingFill' : 'strokeControl'}
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 1 } });
