import type { ImageStyle, StyleProp } from 'react-native';

/** An image in a temporary file, which the system can delete at any time. */
export interface TemporaryPhoto {
  uri: string;
  width: number;
  height: number;
}

/**
 * Both methods resolve to an empty array when the user cancels, and reject with
 * PermissionDeniedError when access is denied.
 */
export interface PhotoPicker {
  takePhoto(): Promise<TemporaryPhoto[]>;
  pickPhotos(maxCount: number): Promise<TemporaryPhoto[]>;
}

export interface PhotoResizer {
  /** Returns an upright JPEG whose long edge is at most `maxEdgePixels`. Never scales up. */
  resizePhoto(uri: string, maxEdgePixels: number): Promise<TemporaryPhoto>;
}

export interface CachedImageProps {
  /** An HTTP URL, or a URI from FileStorage, PhotoPicker or PhotoResizer. */
  uri: string;
  headers?: Record<string, string>;
  resizeMode: 'cover' | 'contain';
  style?: StyleProp<ImageStyle>;
  accessibilityLabel?: string;
  onLoad?: () => void;
  onError?: () => void;
}

/** The memory and disk cache of CachedImage. */
export interface ImageCache {
  clearImages(): Promise<void>;
}
