import { memo, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../../components/common/Icon';
import { type MenuItem, PopupMenu } from '../../../components/common/PopupMenu';
import { useToast } from '../../../components/common/ToastProvider';
import { useLocalWrite } from '../../../components/forms/useLocalWrite';
import type { DisplayList } from '../../../domain/list';
import type { DisplayTagSummary } from '../../../domain/tag';
import { compareVisibility } from '../../../domain/visibilityOrder';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { removeTagFromList } from '../../../sync/listWrites';
import { ListTagRow } from './ListTagRow';

// Short enough to feel immediate, while a flick that starts on the handle still scrolls.
const DRAG_DELAY_MS = 80;

interface ReorderableTagRowProps {
  list: DisplayList;
  tag: DisplayTagSummary;
  index: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export const ReorderableTagRow = memo(function ReorderableTagRowContent({
  list,
  tag,
  index,
  onMove,
}: ReorderableTagRowProps) {
  const styles = useThemedStyles(buildStyles);
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const runLocalWrite = useLocalWrite();
  const showToast = useToast();
  const handleRef = useRef<View>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const openMenu = () => setIsMenuVisible(true);

  const actions: MenuItem[] = [];
  if (index > 0) {
    actions.push({ label: 'Move up', icon: 'arrow-up', onPress: () => onMove(index, index - 1) });
  }
  if (index < list.tagCount - 1) {
    actions.push({
      label: 'Move down',
      icon: 'arrow-down',
      onPress: () => onMove(index, index + 1),
    });
  }
  actions.push({
    label: 'Remove from list',
    icon: 'bookmark-remove-outline',
    isDestructive: true,
    onPress: () =>
      void runLocalWrite(removeTagFromList(list.id, tag.id), () =>
        showToast(`Removed from ${list.name}`),
      ),
  });

  return (
    <View style={styles.row}>
      {isDragged && <View style={styles.draggedBackground} />}
      <ListTagRow
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        hasVisibilityIcon={compareVisibility(tag.visibility, list.visibility) < 0}
        index={index}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        onLongPress={openMenu}
        tag={tag}
      />
      <Pressable
        aria-label={`Reorder ${tag.title}`}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={startDrag}
        onPress={openMenu}
        ref={handleRef}
        role="button"
        style={styles.handle}
      >
        <Icon color="fgTertiary" name="drag-horizontal-variant" />
      </Pressable>
      <PopupMenu
        anchorRef={handleRef}
        isVisible={isMenuVisible}
        items={actions}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
});

const buildStyles = ({ colors, elevations, radii, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    draggedBackground: {
      ...StyleSheet.absoluteFill,
      ...elevations.elevation3,
      backgroundColor: colors.bgElevated,
      borderRadius: radii.radius20,
      marginHorizontal: spacing.space8,
    },
    handle: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingRight: spacing.space8,
      width: 52,
    },
  });
