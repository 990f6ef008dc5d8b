import { Redirect, useLocalSearchParams } from 'expo-router';

import { PhotosScreen } from '@/components/photos/PhotosScreen';
import { TaskQuery } from '@/components/procedure/TaskQuery';
import { useDraftQuery } from '@/hooks/drafts';
import { useTranslation } from '@/hooks/translation';

export default function PhotosRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const draftQuery = useDraftQuery(id);

  // The form stores a draft and navigates here at once, so a cached null can be out of date.
  if (draftQuery.data === null && !draftQuery.isFetching) {
    return <Redirect href={`/visit/${id}/procedure`} />;
  }

  return (
    <TaskQuery title={t('photos.title')} query={draftQuery}>
      {(draft) => draft && <PhotosScreen draft={draft} />}
    </TaskQuery>
  );
}
