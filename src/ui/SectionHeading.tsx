import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { space } from './theme';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" aria-level={2} variant="label" tone="muted" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
