import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from './AppText';
import { createThemedStyles, radius, space, TOUCH_TARGET_SIZE, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

type TextFieldProps = Omit<TextInputProps, 'style'> & { label: string; error?: string | null };

export function TextField({ label, error, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { color } = useTheme();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" tone="muted">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={color.textMuted}
        {...props}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
        ]}
      />
      {Boolean(error) && (
        <AppText role="alert" variant="caption" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ color }) => ({
  field: { gap: space.xs },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: color.textMuted,
    borderRadius: radius.md,
    backgroundColor: color.card,
    color: color.text,
    // iOS Safari zooms in on a focused input whose font is smaller than 16.
    fontSize: 16,
  },
  multiline: { minHeight: 104, maxHeight: 180, textAlignVertical: 'top' },
  invalid: { borderColor: color.danger },
}));
