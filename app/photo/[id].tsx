import { useLocalSearchParams } from 'expo-router';

import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { ViewerFrame } from '@/components/photos/ViewerFrame';
import { ViewerNotice } from '@/components/photos/ViewerNotice';
import { usePhotoQuery } from '@/hooks/photos';
import { useTranslation } from '@/hooks/translation';
import { zPhoto } from '@/lib/api/generated/zod.gen';

const linkSchema = zPhoto.pick({ id: true, tag: true, takenAt: true });

export default function PhotoRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string }>();
  const { data: storedPhoto, isPending } = usePhotoQuery(params.id);
  const link = linkSchema.safeParse(params).data;

  // The path is built here: one taken from a deep link would be requested with the user's token.
  const photo = storedPhoto ?? (link && { ...link, remoteUrl: `/photos/${link.id}` });

  if (isPending || !photo) {
    return (
      <ViewerFrame title={t('photos.viewer.title')}>
        {!isPending && <ViewerNotice kind="missing" />}
      </ViewerFrame>
    );
  }

  return <PhotoViewer key={photo.id} photo={photo} canDelete={storedPhoto?.canDelete ?? false} />;
}
