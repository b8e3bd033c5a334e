import { StyleSheet, View } from 'react-native';
import type { DisplayTag } from '../../domain/tag';
import { useTheme } from '../../styles/ThemeProvider';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Icon } from '../common/Icon';
import { MetadataBadge } from '../common/MetadataBadge';
import { ThemedText } from '../common/ThemedText';
import { TagPhoto } from './TagPhoto';
import { CATEGORY_APPEARANCE, VISIT_STATUS_APPEARANCE } from './tagAppearance';

interface TagFeedMediaProps {
  tag: DisplayTag;
}

export function TagFeedMedia({ tag }: TagFeedMediaProps) {
  const styles = useThemedStyles(buildStyles);
  const [coverPhoto, secondPhoto, thirdPhoto, ...hiddenPhotos] = tag.photos;

  if (!coverPhoto) {
    return <NotePanel tag={tag} />;
  }
  return (
    <View style={styles.mosaic}>
      <TagPhoto
        category={tag.category}
        iconSize={56}
        source={coverPhoto.feed}
        style={styles.cover}
      />
      {secondPhoto && (
        <View style={styles.column}>
          <TagPhoto
            category={tag.category}
            iconSize={32}
            source={secondPhoto.feed}
            style={styles.cell}
          />
          {thirdPhoto && (
            <View style={styles.cell}>
              <TagPhoto
                category={tag.category}
                iconSize={32}
                source={thirdPhoto.feed}
                style={styles.cell}
              />
              {hiddenPhotos.length > 0 && (
                <View style={styles.hiddenCount}>
                  <ThemedText
                    color="fgOnPhoto"
                    variant="headingMedium"
                  >{`+${hiddenPhotos.length}`}</ThemedText>
                </View>
              )}
            </View>
          )}
        </View>
      )}
      <View style={styles.statusBadge}>
        <MetadataBadge {...VISIT_STATUS_APPEARANCE[tag.visitStatus]} />
      </View>
    </View>
  );
}

function NotePanel({ tag }: TagFeedMediaProps) {
  const { colors } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const { hue, icon } = CATEGORY_APPEARANCE[tag.category];
  const excerpt = tag.note || tag.address;

  return (
    <View style={[styles.panel, { backgroundColor: colors[`${hue}Bg`] }]}>
      <View style={styles.panelText}>
        <View style={styles.panelBadge}>
          <MetadataBadge {...VISIT_STATUS_APPEARANCE[tag.visitStatus]} />
        </View>
        {excerpt !== '' && <ThemedText numberOfLines={3}>{excerpt}</ThemedText>}
      </View>
      <View style={styles.panelIcon}>
        <Icon color={`${hue}Fg`} name={icon} size={32} />
      </View>
    </View>
  );
}

const buildStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    mosaic: {
      aspectRatio: 3 / 2,
      borderRadius: radii.radius20,
      flexDirection: 'row',
      gap: spacing.space4,
      overflow: 'hidden',
    },
    cover: { flex: 2 },
    column: { flex: 1, gap: spacing.space4 },
    cell: { flex: 1 },
    hiddenCount: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      backgroundColor: colors.bgPhotoOverlay,
      justifyContent: 'center',
    },
    statusBadge: { left: spacing.space12, position: 'absolute', top: spacing.space12 },
    panel: {
      alignItems: 'center',
      borderRadius: radii.radius20,
      flexDirection: 'row',
      gap: spacing.space16,
      minHeight: 112,
      padding: spacing.space16,
    },
    panelText: { flex: 1, gap: 6 },
    // The outline separates a badge from a panel of a similar tint.
    panelBadge: {
      alignSelf: 'flex-start',
      borderColor: colors.bgElevated,
      borderRadius: radii.radiusFull,
      borderWidth: 1.5,
      marginLeft: -spacing.space4,
    },
    panelIcon: {
      alignItems: 'center',
      backgroundColor: colors.bgElevated,
      borderRadius: radii.radiusFull,
      height: 64,
      justifyContent: 'center',
      width: 64,
    },
  });
