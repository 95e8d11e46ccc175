import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalization } from '../../i18n/localization';
import { AppText } from '../../ui/AppText';
import { commonStyles } from '../../ui/commonStyles';
import { IconButton } from '../../ui/IconButton';
import { useGutterWidth, useIsNarrow, type ContentKind } from '../../ui/layout';
import { createThemedStyles, space } from '../../ui/theme';
import { useAppNavigation } from '../navigation/routes';
import { AppNotices } from './AppNotices';
import { useAddressQuery } from './useAddressQuery';

type ScreenLayoutProps = PropsWithChildren<{
  title: string;
  /** `root` has no back button. `untitled` is for a screen whose content shows the title. */
  header?: 'root' | 'titled' | 'untitled';
  contentKind?: ContentKind;
  actions?: ReactNode;
  /** Stays in place between the header and the scrolling content. */
  toolbar?: ReactNode;
}>;

export function Screen({
  title,
  header = 'titled',
  contentKind,
  actions,
  toolbar,
  children,
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const gutterWidth = useGutterWidth(contentKind);
  const isNarrow = useIsNarrow();
  const isRoot = header === 'root';

  useAddressQuery({ includesSaved: isRoot });
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <View role="main" style={[styles.screen, { paddingTop: top }]}>
      <View style={{ paddingHorizontal: gutterWidth }}>
        <View style={[styles.header, isRoot && styles.rootHeader]}>
          {!isRoot && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={commonStyles.fill}>
            {header !== 'untitled' && (
              <AppText role="heading" variant={isRoot && !isNarrow ? 'title' : 'heading'}>
                {title}
              </AppText>
            )}
          </View>
          {actions}
        </View>
        <AppNotices />
        {toolbar}
      </View>
      {children}
    </View>
  );
}

/** A column of cards that scrolls clear of the home bar and the keyboard. */
export function ScreenScrollView({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const padding = {
    paddingHorizontal: useGutterWidth() + space.md,
    paddingBottom: bottom + space.xl,
  };

  // iOS insets the scroll view itself. An edge-to-edge Android window does not resize.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={commonStyles.fill}
    >
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ color }) => ({
  screen: { flex: 1, backgroundColor: color.background },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: space.xs },
  rootHeader: { paddingLeft: space.lg },
  content: { gap: space.md },
}));
