import { useRef, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, type TextInput, View } from 'react-native';
import { FieldFrame } from '../../../components/common/FieldFrame';
import { Icon } from '../../../components/common/Icon';
import { ScalePressable } from '../../../components/common/ScalePressable';
import { ThemedText } from '../../../components/common/ThemedText';
import { ThemedTextInput } from '../../../components/common/ThemedTextInput';
import {
  LABEL_SEPARATOR_PATTERN,
  labelsSchema,
  MAX_LABEL_COUNT,
  type TagFormValues,
} from '../../../domain/tagForm';
import type { Theme } from '../../../styles/theme';
import { getHitSlop } from '../../../styles/touchTarget';
import { useThemedStyles } from '../../../styles/useThemedStyles';

const CHIP_HEIGHT = 26;

export function LabelsField() {
  const styles = useThemedStyles(buildStyles);
  const { clearErrors, control, trigger } = useFormContext<TagFormValues>();
  const { field, fieldState } = useController({ control, name: 'labels' });
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { addedLabels, inputText } = field.value;

  function changeValue(value: TagFormValues['labels']) {
    clearErrors('labels');
    field.onChange(value);
  }

  /** Adds the labels in `text`. Invalid text stays in the input, above its error. */
  function addLabels(text: string) {
    const result = labelsSchema.safeParse({ addedLabels, inputText: text });
    if (result.success) {
      changeValue({ addedLabels: result.data, inputText: '' });
    } else {
      changeValue({ addedLabels, inputText: text });
      void trigger('labels');
    }
  }

  function changeText(text: string) {
    if (LABEL_SEPARATOR_PATTERN.test(text)) {
      addLabels(text);
    } else {
      changeValue({ addedLabels, inputText: text });
    }
  }

  function removeLabel(removedLabel: string) {
    changeValue({ addedLabels: addedLabels.filter(label => label !== removedLabel), inputText });
  }

  return (
    <FieldFrame
      counter={`${addedLabels.length} / ${MAX_LABEL_COUNT}`}
      errorMessage={fieldState.error?.message}
      isFocused={isFocused}
      label="Labels"
      onPress={() => inputRef.current?.focus()}
    >
      <View style={styles.chips}>
        {addedLabels.map(label => (
          <ScalePressable
            aria-label={`Remove label ${label}`}
            hitSlop={{ bottom: getHitSlop(CHIP_HEIGHT), top: getHitSlop(CHIP_HEIGHT) }}
            key={label}
            onPress={() => removeLabel(label)}
            style={styles.chip}
          >
            <ThemedText color="fgSecondary" style={styles.chipLabel} variant="captionMedium">
              {label}
            </ThemedText>
            <Icon color="fgSecondary" name="close" size={14} />
          </ScalePressable>
        ))}
        <ThemedTextInput
          aria-label="Labels"
          autoCapitalize="none"
          onBlur={() => setIsFocused(false)}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onSubmitEditing={() =>
            inputText === '' ? inputRef.current?.blur() : addLabels(inputText)
          }
          placeholder="Add a label"
          ref={inputRef}
          style={styles.input}
          submitBehavior="submit"
          value={inputText}
        />
      </View>
    </FieldFrame>
  );
}

const buildStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    chips: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2 },
    chip: {
      alignItems: 'center',
      backgroundColor: colors.bgInset,
      borderRadius: radii.radiusFull,
      flexDirection: 'row',
      gap: spacing.space4,
      maxWidth: '100%',
      minHeight: CHIP_HEIGHT,
      paddingLeft: 9,
      paddingRight: 7,
    },
    chipLabel: { flexShrink: 1 },
    input: { flexBasis: 88, flexGrow: 1, minHeight: CHIP_HEIGHT },
  });
