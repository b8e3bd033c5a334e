import { useState } from 'react';
import { QueryField } from '../../components/common/QueryField';
import { ScreenScaffold } from '../../components/layout/ScreenScaffold';
import { normalizeHandleQuery } from '../../domain/friendships';
import { FriendshipSections } from './components/FriendshipSections';
import { UserSearchResults } from './components/UserSearchResults';

// The server's limit. It also fits the whole text that "Share your handle" sends.
const MAX_QUERY_LENGTH = 100;

export function FriendsScreen() {
  const [query, setQuery] = useState('');
  const handle = normalizeHandleQuery(query);

  return (
    <ScreenScaffold
      subheader={
        <QueryField
          autoCapitalize="none"
          autoCorrect={false}
          icon="at"
          label="Search by handle"
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setQuery}
          placeholder="Search by handle"
          value={query}
        />
      }
      title="Friends"
      variant="tab"
    >
      {handle === '' ? <FriendshipSections /> : <UserSearchResults handle={handle} />}
    </ScreenScaffold>
  );
}
