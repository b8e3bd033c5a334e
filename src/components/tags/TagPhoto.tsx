import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Category } from '../../api/generated';
import type { PhotoSource } from '../../domain/photo';
import { useTheme } from '../../styles/ThemeProvider';
import { Icon } from '../common/Icon';
import { PhotoImage } from '../common/PhotoImage';
import { CATEGORY_APPEARANCE } from './tagAppearance';

interface TagPhotoProps {
  source: PhotoSource | null;
  category: Category;
  iconSize: number;
  style: StyleProp<ViewStyle>;
}

/** Shows the category icon on its tint when `source` is null or fails to load. */
export function TagPhoto({ source, category, iconSize, style }: TagPhotoProps) {
  const { colors } = useTheme();
  const { hue, icon } = CATEGORY_APPEARANCE[category];
  const categoryTile = (
    <View style={[styles.tile, { backgroundColor: colors[`${hue}Bg`] }, style]}>
      <Icon color={`${hue}Fg`} name={icon} size={iconSize} />
    </View>
  );
  return source ? (
    <PhotoImage fallback={categoryTile} source={source} style={style} />
  ) : (
    categoryTile
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
