import { StyleSheet, View } from 'react-native';
import type { PhotoSource } from '../../domain/photo';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Icon } from '../common/Icon';
import { PhotoImage } from '../common/PhotoImage';

export const COVER_ASPECT_RATIO = 173 / 160;

const FULL_WIDTH_ICON_SIZE = 44;

interface ListCoverProps {
  source: PhotoSource | null;
  /** The side of a square cover. Without it, the cover fills the width of its parent. */
  size?: number;
}

export function ListCover({ source, size }: ListCoverProps) {
  const styles = useThemedStyles(buildStyles);
  const isLargeText = useIsLargeText();
  const frameStyle =
    size === undefined
      ? [styles.fullWidthFrame, isLargeText && styles.singleColumnFrame]
      : [styles.squareFrame, { height: size, width: size }];

  const placeholder = (
    <View style={[frameStyle, styles.placeholder]}>
      <Icon
        color="accentFg"
        name="bookmark-multiple"
        size={size === undefined ? FULL_WIDTH_ICON_SIZE : Math.round(size * 0.42)}
      />
    </View>
  );

  return source ? (
    <PhotoImage fallback={placeholder} source={source} style={frameStyle} />
  ) : (
    placeholder
  );
}

const buildStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    fullWidthFrame: {
      aspectRatio: COVER_ASPECT_RATIO,
      borderRadius: radii.radius20,
      width: '100%',
    },
    singleColumnFrame: { aspectRatio: 2 },
    squareFrame: { borderRadius: radii.radius16 },
    placeholder: {
      alignItems: 'center',
      backgroundColor: colors.accentBg,
      justifyContent: 'center',
    },
  });
