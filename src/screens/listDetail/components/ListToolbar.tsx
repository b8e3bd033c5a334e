import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CircleIconButton } from '../../../components/common/CircleIconButton';
import { ThemedText } from '../../../components/common/ThemedText';
import type { DisplayList } from '../../../domain/list';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { FloatingToolbar } from './FloatingToolbar';
import { ViewerMenu } from './ViewerMenu';
import { MAP_HEIGHT, PANEL_OVERLAP, TOOLBAR_HEIGHT } from './listLayout';

const FADE_DISTANCE = 24;
const PANEL_TITLE_BOTTOM = 56;

interface ListToolbarProps {
  list: DisplayList;
  isOwn: boolean;
  scrollOffset: SharedValue<number>;
}

/** Floats over the map, and gains a background and the list's name once the map scrolls away. */
export function ListToolbar({ list, isOwn, scrollOffset }: ListToolbarProps) {
  const navigation = useNavigation();
  const styles = useThemedStyles(buildStyles);
  const height = useSafeAreaInsets().top + TOOLBAR_HEIGHT;
  const mapEndOffset = MAP_HEIGHT - PANEL_OVERLAP - height;
  const backgroundStyle = useFadeInStyle(scrollOffset, mapEndOffset);
  const titleStyle = useFadeInStyle(scrollOffset, mapEndOffset + PANEL_TITLE_BOTTOM);

  return (
    <>
      <Animated.View style={[styles.background, { height }, backgroundStyle]} />
      <FloatingToolbar
        center={
          <Animated.View aria-hidden style={[styles.title, titleStyle]}>
            <ThemedText numberOfLines={1} variant="headingMedium">
              {list.name}
            </ThemedText>
          </Animated.View>
        }
      >
        <CircleIconButton
          icon="arrow-expand"
          label="Expand map"
          onPress={() => navigation.navigate('ListMap', { listId: list.id })}
          variant="elevated"
        />
        {!isOwn && <ViewerMenu list={list} variant="elevated" />}
      </FloatingToolbar>
    </>
  );
}

function useFadeInStyle(scrollOffset: SharedValue<number>, endOffset: number) {
  return useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [endOffset - FADE_DISTANCE, endOffset],
      [0, 1],
      'clamp',
    ),
  }));
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    background: {
      backgroundColor: colors.bgScreen,
      borderBottomColor: colors.strokeSubtle,
      borderBottomWidth: 1,
      pointerEvents: 'none',
      position: 'absolute',
      width: '100%',
    },
    title: { maxWidth: '100%' },
  });
