import { useRef, useState, type ComponentRef } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { typography } from '@/constants/typography';
import type { OfferForm } from '@/hooks/offer-form';
import { useTranslation } from '@/hooks/translation';
import { useIsNarrowWindow } from '@/hooks/window';
import { formatMoney } from '@/lib/domain/money';
import { getAmountErrorMessage } from '@/lib/i18n/amount-error-message';

// The amount is already large, and at a higher scale the largest one would not fit.
const MAX_AMOUNT_FONT_SCALE = 1.1;

export function CapacityField({ form }: { form: OfferForm }) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    form.finishCapacityEdit();
  }

  return (
    <View>
      <FieldFrame isFocused={isFocused} isInvalid={form.capacityError !== null}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          style={styles.field}
        >
          <AppText variant="label" aria-hidden>
            {t('offer.capacity')}
          </AppText>
          <TextInput
            ref={inputRef}
            aria-label={t('offer.capacity')}
            value={form.capacityText}
            placeholder={formatMoney(0)}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            inputMode="decimal"
            enterKeyHint="done"
            autoFocus={!form.isStarted}
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
            onChangeText={form.changeCapacityText}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={[isNarrowWindow ? typography.title : typography.display, styles.input]}
          />
        </Pressable>
      </FieldFrame>
      {form.capacityError !== null && (
        <FieldError message={getAmountErrorMessage(form.capacityError, t)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, paddingHorizontal: spacing.lg, paddingTop: 14, paddingBottom: spacing.md },
  // `FieldFrame` draws the focus outline.
  input: { padding: 0, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
});
