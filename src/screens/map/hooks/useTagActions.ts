import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { type Coordinates, isInsideBbox, type Viewport } from '../../../domain/geometry';
import type { DisplayTagSummary } from '../../../domain/tag';
import { useLastKnownPosition } from '../../../hooks/useLastKnownPosition';

export interface TagActions {
  /** The tag that the user last swiped to, opened or saved. */
  selectedTagId: string | null;
  setSelectedTagId: (tagId: string | null) => void;
  openTag: (tag: DisplayTagSummary) => void;
  createTagAt: (position: Coordinates) => void;
  /** Starts a tag at the device's position when it is in view, and at the map's center otherwise. */
  createTag: () => void;
}

export function useTagActions(viewport: Viewport): TagActions {
  const navigation = useNavigation();
  const devicePosition = useLastKnownPosition();
  const [selectedTagId, setSelectedTagId] = useState<string | null>(null);

  const openTag = useCallback(
    (tag: DisplayTagSummary) => {
      setSelectedTagId(tag.id);
      navigation.navigate('TagDetail', { tagId: tag.id });
    },
    [navigation],
  );
  const createTagAt = useCallback(
    (position: Coordinates) => navigation.navigate('TagEditor', { position }),
    [navigation],
  );

  function createTag() {
    const isDeviceInView = devicePosition !== null && isInsideBbox(devicePosition, viewport.bbox);
    createTagAt(isDeviceInView ? devicePosition : viewport.center);
  }

  return { selectedTagId, setSelectedTagId, openTag, createTagAt, createTag };
}
