import { StyleSheet, View } from 'react-native';
import type { Visibility } from '../../api/generated';
import { zVisibility } from '../../api/generated/zod.gen';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { VISIBILITY_APPEARANCE } from '../tags/tagAppearance';
import { OptionRow } from './OptionRow';

interface VisibilityOptionsProps {
  value: Visibility;
  onSelect: (visibility: Visibility) => void;
}

export function VisibilityOptions({ value, onSelect }: VisibilityOptionsProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View role="radiogroup" style={styles.group}>
      {zVisibility.options.map(visibility => {
        const { label, ...appearance } = VISIBILITY_APPEARANCE[visibility];
        return (
          <OptionRow
            key={visibility}
            {...appearance}
            isSelected={visibility === value}
            onPress={() => onSelect(visibility)}
            title={label}
          />
        );
      })}
    </View>
  );
}

const buildStyles = ({ spacing }: Theme) => StyleSheet.create({ group: { gap: spacing.space8 } });
