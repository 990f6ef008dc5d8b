import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDeletePhotoMutation } from '@/hooks/photos';
import { useTranslation } from '@/hooks/translation';

interface DeletePhotoSheetProps {
  photoId: string;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeletePhotoSheet({ photoId, onDeleted, onClose }: DeletePhotoSheetProps) {
  const { t } = useTranslation();
  const deleteMutation = useDeletePhotoMutation();

  return (
    <ConfirmSheet
      title={t('photos.deleteSheet.title')}
      message={t('photos.deleteSheet.message')}
      confirmLabel={t('photos.deleteSheet.confirm')}
      isConfirming={deleteMutation.isPending}
      onConfirm={() => deleteMutation.mutate(photoId, { onSuccess: onDeleted, onSettled: onClose })}
      onCancel={onClose}
    />
  );
}
