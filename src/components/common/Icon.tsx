import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../../styles/ThemeProvider';
import type { ColorToken } from '../../styles/colors';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Hidden from screen readers: the enclosing control provides the accessible name. */
export function Icon({ name, size = 22, color = 'fgDefault' }: IconProps) {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden color={colors[color]} name={name} size={size} />;
}
