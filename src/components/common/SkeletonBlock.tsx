import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../styles/ThemeProvider';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonBlock({ width, height, radius = 8, style }: SkeletonBlockProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.bgPlaceholder, borderRadius: radius, height, width },
        style,
      ]}
    />
  );
}
