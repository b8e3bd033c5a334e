import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../../components/common/TextButton';
import { ThemedText } from '../../../components/common/ThemedText';

const COLLAPSED_LINE_COUNT = 6;
const ROUNDING_TOLERANCE = 2;

interface ExpandableNoteProps {
  note: string;
}

export function ExpandableNote({ note }: ExpandableNoteProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [fullHeight, setFullHeight] = useState(0);
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const isTruncated = !isExpanded && fullHeight > visibleHeight + ROUNDING_TOLERANCE;

  return (
    <View style={styles.container}>
      {/* Text does not report truncation, so an invisible copy provides the full height. */}
      <View
        aria-hidden
        onLayout={event => setFullHeight(event.nativeEvent.layout.height)}
        style={styles.invisibleCopy}
      >
        <ThemedText>{note}</ThemedText>
      </View>
      <ThemedText
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        onLayout={event => setVisibleHeight(event.nativeEvent.layout.height)}
      >
        {note}
      </ThemedText>
      {isTruncated && (
        <TextButton
          isCompact
          label="Read more"
          onPress={() => setIsExpanded(true)}
          style={styles.button}
          variant="link"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  invisibleCopy: { opacity: 0, pointerEvents: 'none', position: 'absolute', width: '100%' },
  button: { alignSelf: 'flex-start', minHeight: 44 },
});
