import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import type { Signature } from '@/lib/api/generated';
import {
  extendStroke,
  isSignatureFull,
  SIGNATURE_HEIGHT,
  SIGNATURE_WIDTH,
  startStroke,
} from '@/lib/domain/signature';

import { SignatureDrawing } from './SignatureDrawing';

type Touch = GestureResponderEvent['nativeEvent'];

interface SignaturePadProps {
  signature: Signature;
  /** Takes an updater, because several touch events can arrive between two renders. */
  onChange: (update: (signature: Signature) => Signature) => void;
}

export function SignaturePad({ signature, onChange }: SignaturePadProps) {
  const { t } = useTranslation();
  const [padWidth, setPadWidth] = useState(SIGNATURE_WIDTH);
  const strokeOrigin = useRef<{ touchId: Touch['identifier']; padX: number; padY: number }>(null);
  const scale = SIGNATURE_WIDTH / padWidth;

  function handleGrant({ nativeEvent }: GestureResponderEvent) {
    const { identifier, pageX, pageY, locationX, locationY } = nativeEvent;

    strokeOrigin.current = {
      touchId: identifier,
      padX: pageX - locationX,
      padY: pageY - locationY,
    };
    onChange((current) => startStroke(current, { x: locationX * scale, y: locationY * scale }));
  }

  function handleMove({ nativeEvent }: GestureResponderEvent) {
    const origin = strokeOrigin.current;
    // A palm or a second finger must not move the stroke.
    const touch = nativeEvent.changedTouches.find(
      ({ identifier }) => identifier === origin?.touchId,
    );

    if (origin && touch) {
      // Outside the pad, Android's `locationX` is relative to the view under the finger.
      const point = {
        x: (touch.pageX - origin.padX) * scale,
        y: (touch.pageY - origin.padY) * scale,
      };
      onChange((current) => extendStroke(current, point));
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('agreement.signature.pad')}
      onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      style={styles.pad}
    >
      <View style={styles.baseline}>
        <AppText variant="caption" style={styles.hint}>
          {t(isSignatureFull(signature) ? 'agreement.signature.full' : 'agreement.signature.hint')}
        </AppText>
      </View>
      <SignatureDrawing signature={signature} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT,
    justifyContent: 'flex-end',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    // Keeps `locationX` relative to the pad when a stroke starts on the hint.
    pointerEvents: 'box-only',
  },
  baseline: {
    marginHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  hint: { textAlign: 'center', userSelect: 'none' },
});
