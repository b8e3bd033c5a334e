import { useNavigation } from '@react-navigation/native';
import {
  type PlaceholderAction,
  StatePlaceholder,
} from '../../../components/common/StatePlaceholder';
import { ServerFeed } from './ServerFeed';

interface FriendsFeedProps {
  createAction: PlaceholderAction;
}

export function FriendsFeed({ createAction }: FriendsFeedProps) {
  const navigation = useNavigation();
  return (
    <ServerFeed
      emptyPlaceholder={
        <StatePlaceholder
          action={createAction}
          icon="account-multiple-outline"
          message="Places that your friends share will show up here."
          secondaryAction={{
            label: 'Find friends',
            onPress: () => navigation.navigate('Main', { screen: 'Friends' }),
          }}
          title="Nothing from friends yet"
        />
      }
      query={{ segment: 'friends' }}
    />
  );
}
