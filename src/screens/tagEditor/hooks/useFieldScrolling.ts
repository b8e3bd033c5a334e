import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, type ScrollView, type ViewProps } from 'react-native';
import { spacing } from '../../../styles/tokens';

/** The fields that can be invalid, from top to bottom. */
export const VALIDATED_FIELD_NAMES = ['title', 'address', 'position', 'labels', 'note'] as const;

type FieldName = (typeof VALIDATED_FIELD_NAMES)[number];

interface FieldScrolling {
  scrollViewRef: RefObject<ScrollView | null>;
  lastFocusedField: FieldName | null;
  /** Returns the props for the field's wrapper, which must be a child of the ScrollView. */
  buildWrapperProps: (fieldName: FieldName) => ViewProps;
  scrollToField: (fieldName: FieldName) => void;
}

/** Tracks each field's offset, and keeps the focused field above the keyboard. */
export function useFieldScrolling(): FieldScrolling {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<FieldName, number>());
  const [lastFocusedField, setLastFocusedField] = useState<FieldName | null>(null);

  const scrollToField = useCallback((fieldName: FieldName) => {
    const offset = offsetsRef.current.get(fieldName) ?? 0;
    scrollViewRef.current?.scrollTo({ y: fieldName === 'title' ? 0 : offset - spacing.space8 });
  }, []);

  useEffect(() => {
    if (lastFocusedField === null) {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToField(lastFocusedField),
    );
    if (Keyboard.isVisible()) {
      scrollToField(lastFocusedField);
    }
    return () => subscription.remove();
  }, [lastFocusedField, scrollToField]);

  function buildWrapperProps(fieldName: FieldName): ViewProps {
    return {
      onFocus: () => setLastFocusedField(fieldName),
      onLayout: event => offsetsRef.current.set(fieldName, event.nativeEvent.layout.y),
    };
  }

  return { scrollViewRef, lastFocusedField, buildWrapperProps, scrollToField };
}
