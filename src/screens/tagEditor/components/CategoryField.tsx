import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Category } from '../../../api/generated';
import { ChipRow } from '../../../components/common/ChipRow';
import { ToggleChip } from '../../../components/common/ToggleChip';
import { CATEGORY_APPEARANCE } from '../../../components/tags/tagAppearance';
import type { TagFormValues } from '../../../domain/tagForm';
import { CATEGORIES, getSubcategories } from '../../../domain/taxonomy';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';

export function CategoryField() {
  const styles = useThemedStyles(buildStyles);
  const { control } = useFormContext<TagFormValues>();
  const { field: categoryField } = useController({ control, name: 'category' });
  const { field: subcategoryField } = useController({ control, name: 'subcategory' });

  // The initial subcategory comes first, so that it is visible without scrolling.
  const [initialSubcategoryId] = useState(subcategoryField.value);
  const subcategories = getSubcategories(categoryField.value);
  const orderedSubcategories = [
    ...subcategories.filter(({ id }) => id === initialSubcategoryId),
    ...subcategories.filter(({ id }) => id !== initialSubcategoryId),
  ];

  function selectCategory(category: Category) {
    if (category !== categoryField.value) {
      subcategoryField.onChange(null);
      categoryField.onChange(category);
    }
  }

  return (
    <View style={styles.field}>
      <ChipRow>
        {CATEGORIES.map(category => {
          const { label, icon, hue } = CATEGORY_APPEARANCE[category];
          return (
            <ToggleChip
              icon={icon}
              iconColor={`${hue}Fg`}
              isSelected={category === categoryField.value}
              key={category}
              label={label}
              onPress={() => selectCategory(category)}
            />
          );
        })}
      </ChipRow>
      <ChipRow key={categoryField.value}>
        {orderedSubcategories.map(({ id, label }) => (
          <ToggleChip
            isSelected={id === subcategoryField.value}
            key={id}
            label={label}
            onPress={() => subcategoryField.onChange(id === subcategoryField.value ? null : id)}
            variant="subchip"
          />
        ))}
      </ChipRow>
    </View>
  );
}

const buildStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    field: { marginHorizontal: -spacing.space16, marginVertical: -spacing.space4 },
  });
