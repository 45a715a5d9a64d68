import { selectPhotoUpload, selectPhotoUploadStatus } from '../../features/photos/photoUploads';
import { useAppDispatch, useAppSelector, useErrorMessage } from '../../hooks';
import { retryWrite } from '../../sync';

export function usePhotoUploadState(id: string) {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const write = useAppSelector(state => selectPhotoUpload(state, id));
  const status = useAppSelector(state => selectPhotoUploadStatus(state, id));

  return {
    status,
    errorMessage: write?.error ? getErrorMessage(write.error) : null,
    retryUpload: () => write && dispatch(retryWrite(write.id)),
  };
}
