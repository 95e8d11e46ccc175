import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, PanResponder, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalization } from '../../i18n/localization';
import { usePorts } from '../../state/hooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { commonStyles } from '../../ui/commonStyles';
import { useGutterWidth } from '../../ui/layout';
import { animateToZero, useIsMotionReduced } from '../../ui/motion';
import { createThemedStyles, radius, space } from '../../ui/theme';
import { useAppNavigation } from '../navigation/routes';
import { useAddressQuery } from './useAddressQuery';

/** Where the gutter is this wide, the sheet becomes a panel beside the content. */
const MIN_PANEL_WIDTH = 320;
const MAX_PANEL_WIDTH = 440;
const ENTRY_OFFSET = 48;
const DRAG_START_DISTANCE = 6;
const DISMISS_DISTANCE = 80;

/** A bottom sheet. The backdrop is clear, so that the list stays readable while it re-ranks. */
export function Sheet({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const styles = useStyles();
  const { t } = useLocalization();
  const { ModalLayer } = usePorts().components;
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const gutterWidth = useGutterWidth();
  const panelStyle = gutterWidth >= MIN_PANEL_WIDTH && [
    styles.panel,
    { width: Math.min(gutterWidth, MAX_PANEL_WIDTH) - space.lg },
  ];
  const isMotionReduced = useIsMotionReduced();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));
  const closeSheet = (): void => navigation.goBack();

  useAddressQuery({ includesSaved: false });
  useEffect(() => animateToZero(translateY), [translateY]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => dy > DRAG_START_DISTANCE,
        onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy }) =>
          dy > DISMISS_DISTANCE ? navigation.goBack() : animateToZero(translateY),
        onPanResponderTerminate: () => animateToZero(translateY),
      }),
    [navigation, translateY],
  );

  return (
    <ModalLayer accessibilityLabel={title} onRequestClose={closeSheet}>
      <View style={[styles.container, { paddingTop: insets.top + space.xl }]}>
        <Animated.View style={[styles.sheet, panelStyle, { transform: [{ translateY }] }]}>
          <View {...panHandlers} style={styles.header}>
            <View style={styles.handle} />
            <View style={commonStyles.row}>
              <AppText role="heading" variant="heading" style={commonStyles.fill}>
                {title}
              </AppText>
              <Button variant="plain" label={t('common.done')} onPress={closeSheet} />
            </View>
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.sm }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={closeSheet}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ color }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    // The backdrop follows the sheet in focus order, but is drawn behind it.
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: color.card,
    boxShadow: `0 -4px 24px ${color.shadow}`,
  },
  panel: { alignSelf: 'flex-end', margin: space.sm, borderRadius: radius.lg },
  header: { paddingLeft: space.lg, paddingRight: space.sm, userSelect: 'none' },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.full,
    backgroundColor: color.outline,
  },
  content: { gap: space.md, paddingHorizontal: space.lg },
}));
