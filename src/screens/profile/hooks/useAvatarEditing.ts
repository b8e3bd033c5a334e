import { useState } from 'react';
import { buildUploadOptions } from '../../../api/apiClient';
import type { ApiError } from '../../../api/apiErrors';
import { deleteAvatar, uploadAvatar } from '../../../api/generated';
import { useToast } from '../../../components/common/ToastProvider';
import { useRequestRunner } from '../../../hooks/useRequestRunner';
import { useServices } from '../../../services/ServicesContext';
import { PermissionDeniedError } from '../../../services/errors';
import type { TemporaryPhoto } from '../../../services/photos';
import { useAppDispatch } from '../../../store/hooks';
import { replaceCurrentUser } from '../../../store/sessionThunks';

const AVATAR_EDGE_PIXELS = 512;

type PickerSource = 'camera' | 'library';

interface AvatarEditing {
  changeAvatar: (source: PickerSource) => void;
  removeAvatar: () => void;
  isPending: boolean;
  isPermissionDenied: boolean;
  error: ApiError | null;
}

export function useAvatarEditing(): AvatarEditing {
  const { apiClient: client, fileStorage, photoPicker, photoResizer } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { runRequest, isPending, error } = useRequestRunner();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function pickPhoto(source: PickerSource): Promise<TemporaryPhoto | undefined> {
    setIsPermissionDenied(false);
    try {
      const [photo] = await (source === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.pickPhotos(1));
      return photo;
    } catch (pickerError) {
      if (!(pickerError instanceof PermissionDeniedError)) {
        throw pickerError;
      }
      setIsPermissionDenied(true);
      return undefined;
    }
  }

  async function uploadPhoto(photo: TemporaryPhoto) {
    const { uri } = await photoResizer.resizePhoto(photo.uri, AVATAR_EDGE_PIXELS);
    const form = new FormData();
    await fileStorage.appendFileToForm(form, 'file', {
      uri,
      name: 'avatar.jpg',
      mimeType: 'image/jpeg',
    });
    const { data: user } = await uploadAvatar({ client, ...buildUploadOptions(form) });
    await dispatch(replaceCurrentUser(user));
  }

  function changeAvatar(source: PickerSource) {
    void runRequest(async () => {
      const photo = await pickPhoto(source);
      if (photo) {
        await uploadPhoto(photo);
        showToast('Photo updated');
      }
    });
  }

  function removeAvatar() {
    void runRequest(async () => {
      const { data: user } = await deleteAvatar({ client });
      await dispatch(replaceCurrentUser(user));
      showToast('Photo removed');
    });
  }

  return { changeAvatar, removeAvatar, isPending, isPermissionDenied, error };
}
