import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import type { StoredPhoto } from '@/lib/db/photos';

import { DeletePhotoSheet } from './DeletePhotoSheet';
import { PhotoButton } from './PhotoButton';

/** The photos of a draft, which are all local and can be deleted. */
export function PhotoGrid({ photos }: { photos: StoredPhoto[] }) {
  const { t } = useTranslation();
  const [photoIdToDelete, setPhotoIdToDelete] = useState<string | null>(null);

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Animated.View
          key={photo.id}
          entering={FadeIn}
          layout={LinearTransition}
          style={styles.cell}
        >
          <PhotoButton photo={photo} number={index + 1} style={styles.thumbnail} />
          <View aria-hidden style={styles.tag}>
            <AppText variant="chip">{t(`terms.photoTag.${photo.tag}`)}</AppText>
          </View>
          <Touchable
            aria-label={t('photos.deleteNumbered', { number: index + 1 })}
            onPress={() => setPhotoIdToDelete(photo.id)}
            style={styles.deleteButton}
          >
            <View style={styles.deleteIcon}>
              <Icon name="trash-outline" />
            </View>
          </Touchable>
        </Animated.View>
      ))}
      {photoIdToDelete !== null && (
        <DeletePhotoSheet photoId={photoIdToDelete} onClose={() => setPhotoIdToDelete(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  thumbnail: { borderRadius: radius.card },
  tag: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: 9,
    paddingVertical: 5,
    backgroundColor: colors.card,
    borderRadius: radius.chip,
    pointerEvents: 'none',
  },
  deleteButton: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    padding: 6,
  },
  deleteIcon: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderRadius: radius.tile,
  },
});
