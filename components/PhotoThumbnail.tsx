import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/colors';
import { radius } from '@/constants/spacing';
import { usePhotoLoadFailure } from '@/hooks/photo-load-failure';
import { usePhotoSource, type PhotoReference } from '@/hooks/photos';
import { useTranslation } from '@/hooks/translation';
import type { PhotoTag } from '@/lib/api/generated';

interface PhotoThumbnailProps {
  photo: PhotoReference & { tag: PhotoTag };
  /** Sets the size. The thumbnail is square unless the style says otherwise. */
  style?: StyleProp<ViewStyle>;
}

export function PhotoThumbnail({ photo, style }: PhotoThumbnailProps) {
  const { t } = useTranslation();
  const source = usePhotoSource(photo, 'thumbnail');
  const { hasFailed, recordFailure, clearFailure } = usePhotoLoadFailure();
  const name = t(`sync.photoTitle.${photo.tag}`);

  return (
    <View
      accessible
      role="img"
      aria-label={hasFailed ? t('sync.photoUnavailable', { name }) : name}
      style={[styles.frame, style]}
    >
      <Icon
        name={hasFailed ? 'cloud-offline-outline' : 'image-outline'}
        color={colors.textSecondary}
      />
      {!hasFailed && (
        <Image
          source={source}
          // The disk cache is neither encrypted nor subject to retention.
          cachePolicy="memory"
          contentFit="cover"
          accessibilityLabel=""
          onLoad={clearFailure}
          onError={recordFailure}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.track,
    borderRadius: radius.tile,
  },
});
