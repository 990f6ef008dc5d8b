import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { colors } from '@/constants/colors';
import { usePhotoLoadFailure } from '@/hooks/photo-load-failure';
import { usePhotoSource, type PhotoReference } from '@/hooks/photos';
import { useTranslation } from '@/hooks/translation';

import { ViewerNotice } from './ViewerNotice';

const MAX_ZOOM_SCALE = 4;

export function ZoomablePhoto({ photo, label }: { photo: PhotoReference; label: string }) {
  const { t } = useTranslation();
  const source = usePhotoSource(photo, 'original');
  const { isOnline, hasFailed, recordFailure, clearFailure } = usePhotoLoadFailure();
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  if (hasFailed) {
    return <ViewerNotice kind={isOnline ? 'failed' : 'offline'} onRetry={clearFailure} />;
  }

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}>
      {aspectRatio === null && (
        <ActivityIndicator
          size="large"
          color={colors.onPrimary}
          aria-label={t('common.loading')}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ResumableZoom maxScale={MAX_ZOOM_SCALE} extendGestures>
        <Image
          source={source}
          // The disk cache is neither encrypted nor subject to retention.
          cachePolicy="memory"
          contentFit="contain"
          allowDownscaling={false}
          accessible
          accessibilityLabel={label}
          onLoad={({ source: { width, height } }) => {
            setAspectRatio(width / height);
            clearFailure();
          }}
          onError={recordFailure}
          style={fitContainer(aspectRatio ?? 1, frameSize)}
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
