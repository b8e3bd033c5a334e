import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { ScreenScaffold } from '../../components/layout/ScreenScaffold';
import { UnavailableTagPlaceholder } from '../../components/tags/UnavailableTagPlaceholder';
import { useAppStore } from '../../store/hooks';
import { TagForm } from './components/TagForm';
import { openDraft } from './tagDraft';

type TagEditorScreenProps = StaticScreenProps<ReactNavigation.RootParamList['TagEditor']>;

export function TagEditorScreen({ route }: TagEditorScreenProps) {
  const store = useAppStore();
  // Read once, so that a sync in the background never replaces what the user is typing.
  const [draft] = useState(() => openDraft(store.getState(), route.params));

  if (!draft) {
    return (
      <ScreenScaffold isScrollable title="Edit tag" variant="modal">
        <UnavailableTagPlaceholder />
      </ScreenScaffold>
    );
  }
  return <TagForm draft={draft} />;
}
