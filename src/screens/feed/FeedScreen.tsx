import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CircleIconButton } from '../../components/common/CircleIconButton';
import { SegmentedControl, type SegmentOption } from '../../components/common/SegmentedControl';
import { ScreenScaffold } from '../../components/layout/ScreenScaffold';
import { SyncStatusBanner } from '../../components/layout/SyncStatusBanner';
import { useLastKnownPosition } from '../../hooks/useLastKnownPosition';
import { FriendsFeed } from './components/FriendsFeed';
import { NearbyFeed } from './components/NearbyFeed';
import { OwnFeed } from './components/OwnFeed';

type FeedSegment = 'mine' | 'friends' | 'nearby';

const SEGMENT_OPTIONS: SegmentOption<FeedSegment>[] = [
  { value: 'mine', label: 'Mine' },
  { value: 'friends', label: 'Friends' },
  { value: 'nearby', label: 'Public nearby' },
];

export function FeedScreen() {
  const navigation = useNavigation();
  const position = useLastKnownPosition();
  const [segment, setSegment] = useState<FeedSegment>('mine');
  const createAction = {
    label: 'Tag a place',
    onPress: () => navigation.navigate('TagEditor', { position: position ?? undefined }),
  };

  return (
    <ScreenScaffold
      banner={<SyncStatusBanner />}
      headerRight={<CircleIconButton {...createAction} icon="plus" variant="accent" />}
      subheader={
        <SegmentedControl
          label="Show tags"
          onChange={setSegment}
          options={SEGMENT_OPTIONS}
          value={segment}
        />
      }
      title="Feed"
      variant="tab"
    >
      {segment === 'mine' && <OwnFeed createAction={createAction} />}
      {segment === 'friends' && <FriendsFeed createAction={createAction} />}
      {segment === 'nearby' && <NearbyFeed createAction={createAction} />}
    </ScreenScaffold>
  );
}
