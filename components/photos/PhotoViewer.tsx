import { useState } from 'react';

import { useSession } from '@/context/session';
import { useGoBack } from '@/hooks/navigation';
import type { PhotoReference } from '@/hooks/photos';
import { useTranslation } from '@/hooks/translation';
import type { Photo } from '@/lib/api/generated';

import { DeletePhotoSheet } from './DeletePhotoSheet';
import { ViewerFrame } from './ViewerFrame';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photo: PhotoReference & Pick<Photo, 'id' | 'tag' | 'takenAt'>;
  canDelete: boolean;
}

export function PhotoViewer({ photo, canDelete }: PhotoViewerProps) {
  const { t, formatDateTime } = useTranslation();
  const { user } = useSession();
  const goBack = useGoBack();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  // Fixed at mount: a deleted photo has no row, and would be requested from the server.
  const [initialPhoto] = useState(photo);

  return (
    <ViewerFrame
      title={t(`terms.photoTag.${photo.tag}`)}
      subtitle={formatDateTime(photo.takenAt, user.timeZone)}
      onDelete={canDelete ? () => setIsDeleteSheetOpen(true) : undefined}
    >
      <ZoomablePhoto photo={initialPhoto} label={t(`sync.photoTitle.${photo.tag}`)} />
      {isDeleteSheetOpen && (
        <DeletePhotoSheet
          photoId={photo.id}
          onDeleted={goBack}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </ViewerFrame>
  );
}
