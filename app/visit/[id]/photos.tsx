import { Redirect, useLocalSearchParams } from 'expo-router';

import { PhotosScreen } from '@/components/photos/PhotosScreen';
import { TaskQuery } from '@/components/procedure/TaskQuery';
import { useDraftQuery } from '@/hooks/drafts';
import { useTranslation } from '@/hooks/translation';

export default function PhotosRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const draftQuery = useDraftQuery(id);

  return (
    <TaskQuery title={t('photos.title')} query={draftQuery}>
      {(draft) =>
        draft ? <PhotosScreen draft={draft} /> : <Redirect href={`/visit/${id}/procedure`} />
      }
    </TaskQuery>
  );
}
