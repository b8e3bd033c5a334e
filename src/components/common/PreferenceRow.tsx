import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { ThemedText } from './ThemedText';

interface PreferenceRowProps {
  icon: IconName;
  title: string;
  value?: string;
  onPress?: () => void;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function PreferenceRow({
  icon,
  title,
  value,
  onPress,
  trailing,
  hasChevron = true,
  isDestructive = false,
}: PreferenceRowProps) {
  const styles = useThemedStyles(buildStyles);
  const color = isDestructive ? 'dangerFg' : 'fgDefault';

  const content = (
    <>
      <View style={[styles.tile, isDestructive && styles.destructiveTile]}>
        <Icon color={color} name={icon} size={19} />
      </View>
      <View style={styles.body}>
        <ThemedText color={color} variant="controlMedium">
          {title}
        </ThemedText>
        {value !== undefined && (
          <ThemedText color="fgSecondary" numberOfLines={1}>
            {value}
          </ThemedText>
        )}
        {trailing}
      </View>
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <ScalePressable
      aria-label={value ? `${title}, ${value}` : title}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {hasChevron && <Icon color="fgTertiary" name="chevron-right" size={20} />}
    </ScalePressable>
  );
}

const buildStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      minHeight: 52,
      paddingHorizontal: spacing.space12,
      paddingVertical: spacing.space4,
    },
    tile: {
      alignItems: 'center',
      backgroundColor: colors.bgInset,
      borderRadius: radii.radius12,
      height: 34,
      justifyContent: 'center',
      width: 34,
    },
    destructiveTile: { backgroundColor: colors.dangerBg },
    body: {
      alignItems: 'center',
      columnGap: spacing.space12,
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      marginLeft: spacing.space12,
      marginRight: 2,
    },
  });
