import { PreferenceGroup } from '../../../components/common/PreferenceGroup';
import { PreferenceRow } from '../../../components/common/PreferenceRow';
import { formatCount } from '../../../domain/formatting';
import { useFriendshipGroups } from '../../../hooks/useFriendshipGroups';
import { useAppSelector } from '../../../store/hooks';
import { selectOwnLists } from '../../../store/listSelectors';
import { selectOwnTags } from '../../../store/tagSelectors';

export function DeletionSummary() {
  const tags = useAppSelector(selectOwnTags);
  const lists = useAppSelector(selectOwnLists);
  const { friends } = useFriendshipGroups();
  const photoCount = tags.reduce((sum, tag) => sum + tag.photos.length, 0);

  return (
    <PreferenceGroup>
      <PreferenceRow icon="map-marker-outline" title="Tags" value={formatCount(tags.length)} />
      <PreferenceRow icon="image-outline" title="Photos" value={formatCount(photoCount)} />
      <PreferenceRow
        icon="bookmark-multiple-outline"
        title="Lists"
        value={formatCount(lists.length)}
      />
      <PreferenceRow
        icon="account-multiple-outline"
        title="Friendships"
        value={formatCount(friends.length)}
      />
    </PreferenceGroup>
  );
}
