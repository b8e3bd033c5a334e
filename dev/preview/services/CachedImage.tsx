import { clear, createStore, get, set } from 'idb-keyval';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CachedImageProps, ImageCache } from '../../../src/services/photos';
import { readLocalFile } from './files';
import { downloadBlob } from './network';

const diskCache = createStore('preview.images', 'images');
const objectUrls = new Map<string, string>();

export const imageCache: ImageCache = {
  clearImages() {
    objectUrls.clear();
    return clear(diskCache);
  },
};

async function readImage(uri: string, headers?: Record<string, string>): Promise<Blob> {
  if (!uri.startsWith('http')) {
    return readLocalFile(uri);
  }
  const cachedImage = await get<Blob>(uri, diskCache);
  if (cachedImage !== undefined) {
    return cachedImage;
  }
  const image = await downloadBlob(uri, headers);
  await set(uri, image, diskCache);
  return image;
}

/** An img element cannot send the bearer header, so it shows a downloaded copy. */
async function loadObjectUrl(uri: string, headers?: Record<string, string>): Promise<void> {
  if (!objectUrls.has(uri)) {
    objectUrls.set(uri, URL.createObjectURL(await readImage(uri, headers)));
  }
}

export function CachedImage(props: CachedImageProps) {
  const { uri, headers, resizeMode, style, accessibilityLabel = '', onLoad, onError } = props;
  const [settledUri, setSettledUri] = useState<string | null>(null);
  const loadImage = useEffectEvent(() => loadObjectUrl(uri, headers));
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    let isCurrent = true;
    loadImage()
      .catch(() => isCurrent && reportError())
      .finally(() => isCurrent && setSettledUri(uri));
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  const objectUrl = objectUrls.get(uri);
  return (
    <View style={[styles.container, style]}>
      {settledUri !== uri && <span data-loading />}
      {objectUrl !== undefined && (
        <img
          className={`cached-image ${resizeMode}`}
          src={objectUrl}
          alt={accessibilityLabel}
          draggable={false}
          onLoad={() => onLoad?.()}
          onError={() => onError?.()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
