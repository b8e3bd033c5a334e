import { startTransition, useCallback, useOptimistic } from 'react';
import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';
import { useLocalWrite } from '../../../components/forms/useLocalWrite';
import type { DisplayTagSummary } from '../../../domain/tag';
import { reorderList } from '../../../sync/listWrites';

interface TagOrder {
  orderedTags: DisplayTagSummary[];
  moveTag: (fromIndex: number, toIndex: number) => void;
}

/**
 * The store changes only after the order is written to the device. Until then `orderedTags` holds
 * the new order, so that a dropped row does not jump back.
 */
export function useTagOrder(listId: string, storedTags: DisplayTagSummary[]): TagOrder {
  const runLocalWrite = useLocalWrite();
  const [orderedTags, setOrderedTags] = useOptimistic(storedTags);

  const moveTag = useCallback(
    (fromIndex: number, toIndex: number) => {
      const movedTags = reorderItems(orderedTags, fromIndex, toIndex);
      const tagIds = movedTags.map(tag => tag.id);
      startTransition(async () => {
        setOrderedTags(movedTags);
        await runLocalWrite(reorderList(listId, tagIds), () =>
          AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${tagIds.length}`),
        );
      });
    },
    [listId, orderedTags, runLocalWrite, setOrderedTags],
  );

  return { orderedTags, moveTag };
}
