import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { PhotoSource } from '../../domain/photo';
import { useServices } from '../../services/ServicesContext';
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
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri =
    'url' in source ? config.serverUrl + source.url : fileStorage.getPhotoUri(source.fileName);

  if (uri === failedUri) {
    return fallback ?? <View style={[styles.frame, style]} />;
  }
  return (
    <View style={[styles.frame, style]}>
      <CachedImage
        accessibilityLabel={accessibilityLabel}
        // Without a key, a recycled list row shows its previous image until the next one loads.
        key={uri}
        onError={() => {
          setFailedUri(uri);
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
