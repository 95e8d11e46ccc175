import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { createThemedStyles, radius, space } from './theme';

type CardProps = PropsWithChildren<{ title?: string; titleAccessory?: ReactNode }>;

export function Card({ title, titleAccessory, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.padded]}>
      {title !== undefined && (
        <View style={commonStyles.wrappingRow}>
          <AppText role="heading" aria-level={2} variant="strong" style={commonStyles.shrink}>
            {title}
          </AppText>
          {titleAccessory}
        </View>
      )}
      {children}
    </View>
  );
}

/** A card for `ListItem`s, which bring their own padding. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.list]}>{children}</View>;
}

const useStyles = createThemedStyles(({ color }) => ({
  card: { borderRadius: radius.lg, backgroundColor: color.card },
  padded: { gap: space.md, padding: space.lg },
  list: { paddingHorizontal: space.lg, paddingVertical: space.xs },
}));
