import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import type { StoredPhoto } from '@/lib/db/photos';

export function ProcedurePhotos({ photos }: { photos: StoredPhoto[] }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('credit.history.openPhoto', {
            number: index + 1,
            tag: t(`terms.photoTag.${photo.tag}`),
          })}
          onPress={() => router.navigate(`/photo/${photo.id}`)}
        >
          <PhotoThumbnail photo={photo} style={styles.thumbnail} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thumbnail: { width: 64 },
});
