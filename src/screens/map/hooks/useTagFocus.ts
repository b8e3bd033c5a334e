import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { Coordinates } from '../../../domain/geometry';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { selectLastSavedTag, selectOwnTag } from '../../../store/tagSelectors';

export interface TagFocus {
  tagId: string;
  position: Coordinates;
}

/** Calls `onChange` once for each new `value`, as soon as the screen is in front. */
function useChangeWhileFocused<Value>(
  value: Value | null | undefined,
  onChange: (value: Value) => void,
): void {
  const isFocused = useIsFocused();
  const handledValueRef = useRef<Value | null>(null);
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    if (isFocused && value && value !== handledValueRef.current) {
      handledValueRef.current = value;
      handleChange(value);
    }
  }, [isFocused, value]);
}

interface TagFocusHandlers {
  onRouteFocus: (focus: TagFocus) => void;
  onTagSaved: (focus: TagFocus) => void;
}

/** Reports each tag that the map must show. A covered native map cannot move its camera. */
export function useTagFocus(
  routeFocus: TagFocus | undefined,
  { onRouteFocus, onTagSaved }: TagFocusHandlers,
): void {
  const store = useAppStore();
  useChangeWhileFocused(useAppSelector(selectLastSavedTag), ({ tagId }) => {
    const tag = selectOwnTag(store.getState(), tagId);
    if (tag) {
      onTagSaved({ tagId, position: { lat: tag.lat, lng: tag.lng } });
    }
  });
  useChangeWhileFocused(routeFocus, onRouteFocus);
}
