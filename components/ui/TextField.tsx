import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { colors } from '@/constants/colors';
import { MAX_FONT_SCALE } from '@/constants/typography';

import { FieldError } from './FieldError';
import { FieldFrame } from './FieldFrame';

type PaperInputProps = ComponentProps<typeof TextInput>;

interface TextFieldProps extends Omit<PaperInputProps, 'label' | 'error' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  /** Marks the field as invalid where its message is rendered elsewhere. */
  isInvalid?: boolean;
  trailing?: ReactNode;
  onBlur?: () => void;
}

export function TextField({
  label,
  error,
  isInvalid = error !== undefined,
  trailing,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View>
      <FieldFrame isFocused={isFocused} isInvalid={isInvalid}>
        <TextInput
          mode="flat"
          label={label}
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          underlineStyle={styles.underline}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, style]}
          {...inputProps}
        />
        {trailing}
      </FieldFrame>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, backgroundColor: colors.card },
  underline: { display: 'none' },
});
