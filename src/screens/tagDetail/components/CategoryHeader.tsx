import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../components/common/Icon';
import { TextButton } from '../../../components/common/TextButton';
import { CATEGORY_APPEARANCE } from '../../../components/tags/tagAppearance';
import type { DisplayTag } from '../../../domain/tag';
import { useTheme } from '../../../styles/ThemeProvider';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { TOP_BAR_HEIGHT } from './FloatingTopBar';
import { PANEL_OVERLAP } from './detailLayout';

interface CategoryHeaderProps {
  tag: DisplayTag;
  isOwnTag: boolean;
}

/** Replaces PhotoHeader for a tag without photos. */
export function CategoryHeader({ tag, isOwnTag }: CategoryHeaderProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { hue, icon } = CATEGORY_APPEARANCE[tag.category];

  return (
    <View
      style={[
        styles.header,
        { backgroundColor: colors[`${hue}Bg`], paddingTop: insets.top + TOP_BAR_HEIGHT },
      ]}
    >
      <Icon color={`${hue}Fg`} name={icon} size={64} />
      {isOwnTag && (
        <TextButton
          icon="camera-plus-outline"
          isCompact
          label="Add photos"
          onPress={() => navigation.navigate('TagEditor', { tagId: tag.id })}
          style={styles.button}
          variant="secondary"
        />
      )}
    </View>
  );
}

const buildStyles = ({ colors, elevations, spacing }: Theme) =>
  StyleSheet.create({
    header: {
      alignItems: 'center',
      gap: spacing.space8,
      justifyContent: 'center',
      minHeight: 200,
      paddingBottom: PANEL_OVERLAP + spacing.space24,
    },
    button: { ...elevations.elevation1, backgroundColor: colors.bgElevated },
  });
