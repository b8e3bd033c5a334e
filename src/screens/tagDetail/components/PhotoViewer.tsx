import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { CircleIconButton } from '../../../components/common/CircleIconButton';
import { Overlay } from '../../../components/common/Overlay';
import { PhotoImage } from '../../../components/common/PhotoImage';
import { FADE_IN, FADE_OUT } from '../../../components/common/fadeTransitions';
import type { DisplayPhoto } from '../../../domain/photo';
import { useServices } from '../../../services/ServicesContext';
import { ThemeProvider } from '../../../styles/ThemeProvider';
import type { Theme } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import { PhotoPager } from './PhotoPager';
import { PinchZoomView } from './PinchZoomView';

interface PhotoViewerProps {
  photos: DisplayPhoto[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const { StatusBar } = useServices();
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();

  return (
    <Overlay onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <Animated.View entering={FADE_IN} exiting={FADE_OUT} style={styles.viewer}>
        <PhotoPager
          counterOffset={insets.bottom + spacing.space16}
          height={height}
          initialIndex={initialIndex}
          photos={photos}
          renderPhoto={(photo, index) => (
            <PinchZoomView>
              {/* The cached feed size shows until the full size has loaded, and when offline. */}
              <PhotoImage resizeMode="contain" source={photo.feed} style={styles.photo} />
              <PhotoImage
                accessibilityLabel={`Photo ${index + 1} of ${photos.length}`}
                resizeMode="contain"
                source={photo.full}
                style={styles.photo}
              />
            </PinchZoomView>
          )}
        />
        <ThemeProvider themeName="dark">
          <CircleIconButton
            icon="close"
            label="Close"
            onPress={onClose}
            style={[styles.closeButton, { marginTop: insets.top }]}
          />
        </ThemeProvider>
      </Animated.View>
    </Overlay>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    viewer: { backgroundColor: colors.bgPhotoViewer, flex: 1 },
    photo: { ...StyleSheet.absoluteFill, backgroundColor: colors.transparent },
    closeButton: { left: spacing.space16, position: 'absolute', top: 6 },
  });
