import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { FlatList, type RefreshControlProps, StyleSheet } from 'react-native';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { ListCard } from '../../../components/lists/ListCard';
import { TagListItem } from '../../../components/tags/TagListItem';
import type { DisplayList } from '../../../domain/list';
import type { DisplayTagSummary } from '../../../domain/tag';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../styles/tokens';

interface ContentListProps {
  header: ReactElement;
  lists: DisplayList[];
  tags: DisplayTagSummary[];
  /** Shown while `tags` is empty. */
  placeholder: ReactElement;
  refreshControl?: ReactElement<RefreshControlProps>;
  onListsEndReached?: () => void;
  onTagsEndReached?: () => void;
}

/** The lists and the tags of one user. */
export function ContentList({
  header,
  lists,
  tags,
  placeholder,
  refreshControl,
  onListsEndReached,
  onTagsEndReached,
}: ContentListProps) {
  const navigation = useNavigation();
  const cardStyle = useIsLargeText() ? styles.wideCard : styles.card;
  const openTag = useCallback(
    (tag: DisplayTagSummary) => navigation.navigate('TagDetail', { tagId: tag.id }),
    [navigation],
  );

  return (
    <FlatList
      ListEmptyComponent={placeholder}
      ListHeaderComponent={
        <>
          {header}
          {lists.length > 0 && (
            <>
              <SectionHeading style={styles.heading} title="Lists" />
              <FlatList
                contentContainerStyle={styles.cards}
                data={lists}
                horizontal
                onEndReached={onListsEndReached}
                renderItem={({ item }) => <ListCard list={item} style={cardStyle} />}
                showsHorizontalScrollIndicator={false}
              />
            </>
          )}
          {tags.length > 0 && <SectionHeading style={styles.heading} title="Places" />}
        </>
      }
      contentContainerStyle={styles.content}
      data={tags}
      onEndReached={onTagsEndReached}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      renderItem={({ item }) => <TagListItem onPress={openTag} tag={item} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  heading: { paddingHorizontal: spacing.space16 },
  cards: { gap: spacing.space12, paddingHorizontal: spacing.space16, paddingTop: spacing.space8 },
  card: { width: 156 },
  wideCard: { width: 260 },
});
