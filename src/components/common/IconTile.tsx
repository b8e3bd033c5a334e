import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/ThemeProvider';
import type { Hue } from '../../styles/colors';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  hue?: Hue;
  size?: number;
}

export function IconTile({ icon, hue = 'accent', size = 72 }: IconTileProps) {
  const { colors } = useTheme();
  const backgroundColor = colors[`${hue}Bg`];
  return (
    <View
      style={[styles.tile, { backgroundColor, borderRadius: size / 3, height: size, width: size }]}
    >
      <Icon color={`${hue}Fg`} name={icon} size={Math.max(19, size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
