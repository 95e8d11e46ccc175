import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { createThemedStyles } from './theme';

export type TextTone =
  'default' | 'muted' | 'accent' | 'onAccent' | 'inverse' | 'warning' | 'danger';

type AppTextProps = TextProps & { variant?: keyof typeof variants; tone?: TextTone };

export function AppText({
  variant = 'body',
  tone = 'default',
  style,
  ...props
}: AppTextProps): ReactElement {
  const tones = useToneStyles();
  return <Text {...props} style={[variants[variant], tones[tone], style]} />;
}

const variants = StyleSheet.create({
  display: { fontSize: 44, lineHeight: 50, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  score: { fontSize: 26, lineHeight: 32, fontWeight: '700', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 19, lineHeight: 25, fontWeight: '700', letterSpacing: -0.2 },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  figure: { fontSize: 14, lineHeight: 19, fontVariant: ['tabular-nums'] },
  caption: { fontSize: 13, lineHeight: 18 },
  footnote: { fontSize: 12, lineHeight: 16 },
  badge: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
});

const useToneStyles = createThemedStyles(({ color }) => ({
  default: { color: color.text },
  muted: { color: color.textMuted },
  accent: { color: color.accent },
  onAccent: { color: color.onAccent },
  inverse: { color: color.background },
  warning: { color: color.warning },
  danger: { color: color.danger },
}));
