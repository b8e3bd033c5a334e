import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CircleIconButton } from '../../../components/common/CircleIconButton';
import { ThemedText } from '../../../components/common/ThemedText';
import { UserRow } from '../../../components/users/UserRow';
import { describeListProgress } from '../../../domain/listDescriptions';
import { spacing } from '../../../styles/tokens';
import type { LoadedList } from '../hooks/useListDetail';
import { ListNotices } from './ListNotices';
import { OwnerActions } from './OwnerActions';

export function ListSummary({ list, tags, isOwn }: LoadedList) {
  const navigation = useNavigation();

  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <ThemedText role="heading" variant="headingLarge">
            {list.name}
          </ThemedText>
          <ThemedText color="fgSecondary" variant="captionLarge">
            {describeListProgress(tags, list.updatedAt)}
          </ThemedText>
        </View>
        {isOwn && tags.length > 0 && (
          <CircleIconButton
            icon="plus"
            label="Add places"
            onPress={() => navigation.navigate('AddPlaces', { listId: list.id })}
            variant="accent"
          />
        )}
      </View>
      {list.description !== null && <ThemedText>{list.description}</ThemedText>}
      {isOwn ? (
        <OwnerActions list={list} tags={tags} />
      ) : (
        <UserRow
          onPress={() => navigation.navigate('UserProfile', { user: list.owner })}
          user={list.owner}
        />
      )}
      <ListNotices isOwn={isOwn} list={list} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.space8 },
  titleRow: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.space12 },
  title: { flex: 1, gap: 2 },
});
