import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

type LiveTextProps = Omit<ComponentProps<typeof AppText>, 'children'> & { children: string };

/** Text whose changes screen readers announce. On Android only a `View` maps `aria-live`. */
export function LiveText({ children, ...props }: LiveTextProps): ReactElement {
  const [latest, setLatest] = useState({ text: children, hasChanged: false });
  if (latest.text !== children) setLatest({ text: children, hasChanged: true });
  useAnnouncement(latest.hasChanged ? latest.text : null);

  return (
    <View aria-live="polite" style={styles.region}>
      <AppText {...props}>{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ region: { flexGrow: 1, flexShrink: 1 } });
