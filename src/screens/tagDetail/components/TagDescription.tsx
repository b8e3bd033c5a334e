import { StyleSheet, View } from 'react-native';
import { MetadataBadge } from '../../../components/common/MetadataBadge';
import { ThemedText } from '../../../components/common/ThemedText';
import { TagOwnerRow } from '../../../components/tags/TagOwnerRow';
import { joinMetadata } from '../../../domain/formatting';
import type { DisplayTag } from '../../../domain/tag';
import { useRelativeTime } from '../../../hooks/useRelativeTime';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { ExpandableNote } from './ExpandableNote';

interface TagDescriptionProps {
  tag: DisplayTag;
  isOwnTag: boolean;
}

export function TagDescription({ tag, isOwnTag }: TagDescriptionProps) {
  const styles = useThemedStyles(buildStyles);
  const creationTime = useRelativeTime(tag.createdAt);
  return (
    <View style={styles.description}>
      <TagOwnerRow
        caption={
          <ThemedText color="fgSecondary" variant="captionLarge">
            {joinMetadata([`@${tag.owner.handle}`, creationTime])}
          </ThemedText>
        }
        isCurrentUser={isOwnTag}
        owner={tag.owner}
      />
      {tag.note !== '' && <ExpandableNote note={tag.note} />}
      {tag.labels.length > 0 && (
        <View style={styles.labels}>
          {tag.labels.map(label => (
            <MetadataBadge key={label} label={label} />
          ))}
        </View>
      )}
    </View>
  );
}

const buildStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    description: {
      borderTopColor: colors.strokeSubtle,
      borderTopWidth: 1,
      gap: 6,
      marginTop: 2,
      paddingTop: 10,
    },
    labels: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.space4 },
  });
