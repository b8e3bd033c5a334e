import { useState } from 'react';
import { useToast } from '../../../components/common/ToastProvider';
import type { DisplayPhoto } from '../../../domain/photo';
import { useServices } from '../../../services/ServicesContext';
import { PermissionDeniedError } from '../../../services/errors';
import type { TemporaryPhoto } from '../../../services/photos';
import { useAppDispatch } from '../../../store/hooks';
import { importPhoto } from '../../../store/photoFiles';

export type PhotoOrigin = 'camera' | 'library';

export interface PhotoImport {
  /** The number of picked photos that are still being resized. */
  pendingCount: number;
  isPermissionDenied: boolean;
  addPhotos: (origin: PhotoOrigin, maxCount: number) => Promise<void>;
}

interface PhotoImportHandlers {
  onSuccess: (photo: DisplayPhoto) => void;
  onFailure: () => void;
}

export function usePhotoImport({ onSuccess, onFailure }: PhotoImportHandlers): PhotoImport {
  const dispatch = useAppDispatch();
  const { photoPicker } = useServices();
  const showToast = useToast();
  const [pendingCount, setPendingCount] = useState(0);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function pickPhotos(origin: PhotoOrigin, maxCount: number): Promise<TemporaryPhoto[]> {
    setIsPermissionDenied(false);
    try {
      const photos = await (origin === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.pickPhotos(maxCount));
      // The picker of older Android versions ignores maxCount.
      return photos.slice(0, maxCount);
    } catch (error) {
      if (error instanceof PermissionDeniedError) {
        setIsPermissionDenied(true);
      } else {
        showToast(origin === 'camera' ? "Couldn't open the camera" : "Couldn't open your photos");
      }
      return [];
    }
  }

  async function addPhotos(origin: PhotoOrigin, maxCount: number) {
    const pickedPhotos = await pickPhotos(origin, maxCount);
    setPendingCount(count => count + pickedPhotos.length);
    // Sequential, since each resize holds a full-resolution bitmap in memory.
    for (const { uri } of pickedPhotos) {
      try {
        onSuccess(await dispatch(importPhoto(uri)));
      } catch {
        showToast("Couldn't add that photo");
        onFailure();
      }
      setPendingCount(count => count - 1);
    }
  }

  return { pendingCount, isPermissionDenied, addPhotos };
}
