import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../../components/common/FieldError';
import { Icon } from '../../../components/common/Icon';
import { ScalePressable } from '../../../components/common/ScalePressable';
import { ThemedText } from '../../../components/common/ThemedText';
import { MiniMap } from '../../../components/map/MiniMap';
import { getLocalityText } from '../../../domain/addressSuggestions';
import type { TagFormValues } from '../../../domain/tagForm';
import { usePlaceSuggestions } from '../../../hooks/usePlaceSuggestions';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { PinPicker } from './PinPicker';

export function PositionField() {
  const styles = useThemedStyles(buildStyles);
  const { control } = useFormContext<TagFormValues>();
  const { field, fieldState } = useController({ control, name: 'position' });
  const category = useWatch({ control, name: 'category' });
  const address = useWatch({ control, name: 'address' });
  const { places: addressAreas } = usePlaceSuggestions(field.value ? '' : getLocalityText(address));
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const label = field.value ? 'Adjust pin' : 'Place pin';

  return (
    <View style={styles.field}>
      <ScalePressable
        aria-label={label}
        onPress={() => setIsPickerVisible(true)}
        style={[styles.frame, fieldState.invalid && styles.invalidFrame]}
      >
        {field.value ? (
          <>
            <MiniMap category={category} position={field.value} />
            <View style={styles.pill}>
              <Icon color="accentFg" name="cursor-move" size={16} />
              <ThemedText variant="controlSmall">{label}</ThemedText>
            </View>
          </>
        ) : (
          <View style={styles.prompt}>
            <Icon color="accentFg" name="map-marker-plus" size={28} />
            <ThemedText variant="controlMedium">{label}</ThemedText>
            <ThemedText color="fgSecondary" style={styles.promptText} variant="captionLarge">
              Choose where this place is on the map
            </ThemedText>
          </View>
        )}
      </ScalePressable>
      {fieldState.error?.message !== undefined && <FieldError message={fieldState.error.message} />}
      {isPickerVisible && (
        <PinPicker
          addressBbox={addressAreas[0]?.bbox}
          category={category}
          initialPosition={field.value}
          onClose={() => setIsPickerVisible(false)}
          onPick={field.onChange}
          title={label}
        />
      )}
    </View>
  );
}

const buildStyles = ({ colors, elevations, radii, spacing }: Theme) =>
  StyleSheet.create({
    field: { gap: 6 },
    frame: {
      backgroundColor: colors.bgInset,
      borderColor: colors.strokeSubtle,
      borderRadius: radii.radius20,
      borderWidth: 1,
      overflow: 'hidden',
    },
    invalidFrame: { borderColor: colors.dangerFg, borderWidth: 2 },
    pill: {
      ...elevations.elevation1,
      alignItems: 'center',
      backgroundColor: colors.bgElevated,
      borderRadius: radii.radiusFull,
      bottom: spacing.space8,
      flexDirection: 'row',
      gap: 5,
      minHeight: 32,
      paddingHorizontal: spacing.space12,
      position: 'absolute',
      right: spacing.space8,
    },
    prompt: {
      alignItems: 'center',
      gap: 2,
      justifyContent: 'center',
      minHeight: 120,
      padding: spacing.space16,
    },
    promptText: { textAlign: 'center' },
  });
