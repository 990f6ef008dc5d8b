import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { colors } from '@/constants/colors';
import { usePhotoSource, type PhotoReference } from '@/hooks/photos';
import { useSyncStatus } from '@/hooks/sync';
import { useTranslation } from '@/hooks/translation';

import { ViewerNotice } from './ViewerNotice';

const MAX_ZOOM_SCALE = 4;

export function ZoomablePhoto({ photo, label }: { photo: PhotoReference; label: string }) {
  const { t } = useTranslation();
  const source = usePhotoSource(photo, 'original');
  const isOnline = useSyncStatus((status) => status.isOnline);
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  // A failure holds only for the connectivity in which it happened, so a reconnect loads again.
  const [failure, setFailure] = useState<{ isOnline: boolean } | null>(null);

  if (failure?.isOnline === isOnline) {
    return <ViewerNotice kind={isOnline ? 'failed' : 'offline'} onRetry={() => setFailure(null)} />;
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
            setFailure(null);
          }}
          onError={() => setFailure({ isOnline })}
          style={fitContainer(aspectRatio ?? 1, frameSize)}
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
