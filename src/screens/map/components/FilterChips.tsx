import { memo } from 'react';
import type { VisitStatus } from '../../../api/generated';
import { ChipRow } from '../../../components/common/ChipRow';
import { ToggleChip } from '../../../components/common/ToggleChip';
import {
  CATEGORY_APPEARANCE,
  VISIBILITY_APPEARANCE,
  VISIT_STATUS_APPEARANCE,
} from '../../../components/tags/tagAppearance';
import { type TagFilters, toggleFilter } from '../../../domain/tagFilters';
import { CATEGORIES, getSubcategories } from '../../../domain/taxonomy';

const VISIT_STATUSES: VisitStatus[] = ['visited', 'planned'];

const FILTER_OPTIONS = [
  ...CATEGORIES.map(value => ({ name: 'category', value, ...CATEGORY_APPEARANCE[value] }) as const),
  { name: 'ownerScope', value: 'mine', label: 'Mine', icon: 'account', hue: 'accent' },
  { name: 'ownerScope', value: 'friends', ...VISIBILITY_APPEARANCE.friends },
  ...VISIT_STATUSES.map(
    value => ({ name: 'visitStatus', value, ...VISIT_STATUS_APPEARANCE[value] }) as const,
  ),
] as const;

interface FilterChipsProps {
  filters: TagFilters;
  isElevated: boolean;
  onChange: (filters: TagFilters) => void;
}

export const FilterChips = memo(function FilterChipsContent({
  filters,
  isElevated,
  onChange,
}: FilterChipsProps) {
  return (
    <>
      <ChipRow>
        {FILTER_OPTIONS.map(({ name, value, label, icon, hue }) => (
          <ToggleChip
            key={value}
            label={label}
            icon={icon}
            iconColor={`${hue}Fg`}
            isElevated={isElevated}
            isSelected={filters[name] === value}
            onPress={() => onChange(toggleFilter(filters, name, value))}
          />
        ))}
      </ChipRow>
      {filters.category && (
        <ChipRow key={filters.category}>
          {getSubcategories(filters.category).map(({ id, label }) => (
            <ToggleChip
              key={id}
              label={label}
              variant="subchip"
              isElevated={isElevated}
              isSelected={filters.subcategory === id}
              onPress={() => onChange(toggleFilter(filters, 'subcategory', id))}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
});
