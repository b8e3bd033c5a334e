import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

interface QueryFieldProps extends Omit<ThemedTextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  label: string;
  icon?: IconName;
  isElevated?: boolean;
  /** Replaces `icon` with a back button. */
  onBack?: () => void;
  onClear?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function QueryField({
  value,
  onChangeText,
  label,
  icon = 'magnify',
  isElevated = false,
  onBack,
  onClear = () => onChangeText(''),
  style,
  ...inputProps
}: QueryFieldProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={[styles.field, isElevated && styles.elevatedField, style]}>
      {onBack ? (
        <ScalePressable aria-label="Back" onPress={() => onBack()} style={styles.accessory}>
          <Icon name="arrow-left" />
        </ScalePressable>
      ) : (
        <View style={styles.accessory}>
          <Icon name={icon} />
        </View>
      )}
      <ThemedTextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        role="searchbox"
        {...inputProps}
        onChangeText={onChangeText}
        style={styles.input}
        value={value}
      />
      {value !== '' && (
        <ScalePressable
          aria-label="Clear search"
          onPress={() => onClear()}
          style={styles.accessory}
        >
          <Icon color="fgTertiary" name="close-circle" size={20} />
        </ScalePressable>
      )}
    </View>
  );
}

const buildStyles = ({ colors, elevations, radii }: Theme) =>
  StyleSheet.create({
    field: {
      backgroundColor: colors.bgInset,
      borderRadius: radii.radiusFull,
      flexDirection: 'row',
    },
    elevatedField: { ...elevations.elevation2, backgroundColor: colors.bgElevated },
    accessory: { alignItems: 'center', justifyContent: 'center', width: 48 },
    input: { flex: 1, minHeight: 52 },
  });
