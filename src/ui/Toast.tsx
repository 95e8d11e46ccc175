import noop from 'lodash/noop';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { createThemedStyles, radius, space } from './theme';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 3500;

const ToastContext = createContext<(message: string) => void>(noop);

/** Returns a function that shows a short confirmation above the current screen. */
export function useToast(): (message: string) => void {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const [message, setMessage] = useState<string | null>(null);
  useAnnouncement(message);

  useEffect(() => {
    if (message === null) return undefined;
    const timerId = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      <View role="status" style={styles.region}>
        {message !== null && (
          <View style={styles.toast}>
            <AppText variant="label" tone="inverse">
              {message}
            </AppText>
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ color }) => ({
  region: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: 120,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: color.text,
  },
}));
