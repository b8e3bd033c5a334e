import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { buildAuthorizationHeaders } from '../../api/apiClient';
import type { PhotoSource } from '../../domain/photo';
import { useServices } from '../../services/ServicesContext';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectToken } from '../../store/sessionSlice';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';

interface PhotoImageProps {
  source: PhotoSource;
  style: StyleProp<ViewStyle>;
  resizeMode?: 'cover' | 'contain';
  accessibilityLabel?: string;
  /** Replaces the image after a load error. */
  fallback?: ReactNode;
  onLoad?: () => void;
  onError?: () => void;
}

export function PhotoImage({
  source,
  style,
  resizeMode = 'cover',
  accessibilityLabel,
  fallback,
  onLoad,
  onError,
}: PhotoImageProps) {
  const { CachedImage, config, fileStorage } = useServices();
  const styles = useThemedStyles(buildStyles);
  const token = useAppSelector(selectToken);
  const isOnline = useAppSelector(selectIsOnline);
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  const uri =
    'url' in source ? config.serverUrl + source.url : fileStorage.getPhotoUri(source.fileName);

  // Includes isOnline, so that an image that failed offline loads after reconnecting.
  const attemptKey = `${uri},${isOnline}`;

  if (attemptKey === failedAttemptKey) {
    return fallback ?? <View style={[styles.frame, style]} />;
  }
  return (
    <View style={[styles.frame, style]}>
      <CachedImage
        accessibilityLabel={accessibilityLabel}
        headers={'url' in source && token !== null ? buildAuthorizationHeaders(token) : undefined}
        // Without a key, the native view shows the previous image until the next one loads.
        key={uri}
        onError={() => {
          setFailedAttemptKey(attemptKey);
          onError?.();
        }}
        onLoad={onLoad}
        resizeMode={resizeMode}
        style={styles.image}
        uri={uri}
      />
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: { backgroundColor: colors.bgPlaceholder, overflow: 'hidden' },
    image: { height: '100%', position: 'absolute', width: '100%' },
  });
