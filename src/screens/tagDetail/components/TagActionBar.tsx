import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextButton } from '../../../components/common/TextButton';
import { useToast } from '../../../components/common/ToastProvider';
import { useSaveToList } from '../../../components/lists/SaveToListContext';
import type { DisplayTag } from '../../../domain/tag';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { selectIsTagSaved } from '../../../store/listSelectors';
import type { Theme } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { buildDirectionsUrl } from '../directions';

interface TagActionBarProps {
  tag: DisplayTag;
}

export function TagActionBar({ tag }: TagActionBarProps) {
  const { links } = useServices();
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const showToast = useToast();
  const openSaveToList = useSaveToList();
  const isSaved = useAppSelector(state => selectIsTagSaved(state, tag.id));

  function openDirections() {
    links.openUrl(buildDirectionsUrl(tag)).catch(() => showToast("Couldn't open a maps app"));
  }

  return (
    <View
      style={[
        styles.bar,
        !isLargeText && styles.inlineBar,
        { paddingBottom: Math.max(insets.bottom, spacing.space12) },
      ]}
    >
      <TextButton
        icon="directions"
        label="Directions"
        onPress={openDirections}
        variant="secondary"
      />
      <TextButton
        icon={isSaved ? 'bookmark-check' : 'bookmark-plus-outline'}
        label={isSaved ? 'Saved' : 'Save to list'}
        onPress={() => openSaveToList(tag)}
        style={!isLargeText && styles.saveButton}
      />
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      backgroundColor: colors.bgElevated,
      borderTopColor: colors.strokeSubtle,
      borderTopWidth: 1,
      gap: spacing.space8,
      paddingHorizontal: spacing.space16,
      paddingTop: spacing.space12,
    },
    inlineBar: { flexDirection: 'row' },
    saveButton: { flex: 1, paddingHorizontal: spacing.space8 },
  });
