import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/AppText';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useOpenLink } from './useOpenLink';

export function FootnoteLink({ label, url }: { label: string; url: string }): ReactElement {
  const openLink = useOpenLink();
  // With `href`, react-native-web renders an anchor, which browsers and crawlers treat as a link.
  const browserProps: object = { href: url };

  return (
    <Touchable
      role="link"
      onPress={(event) => {
        event.preventDefault();
        openLink(url);
      }}
      style={styles.link}
      {...browserProps}
    >
      <AppText variant="footnote" tone="muted" style={styles.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { maxWidth: '100%', paddingVertical: space.xs },
  text: { textDecorationLine: 'underline' },
});
