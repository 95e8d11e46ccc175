import { useEffect, useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Ports } from './ports';
import { LocalizationProvider } from './screens/LocalizationProvider';
import { RootNavigator } from './screens/navigation/RootNavigator';
import { createAppRuntime, type AppRuntime } from './state/appRuntime';
import { AppRuntimeContext } from './state/hooks';
import { AppearanceProvider } from './ui/AppearanceProvider';
import { ToastProvider } from './ui/Toast';

export function App({ ports }: { ports: Ports }): ReactElement | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    const newRuntime = createAppRuntime(ports);
    void newRuntime.start().then(() => setRuntime(newRuntime));
    return () => void newRuntime.stop();
  }, [ports]);

  // Nothing renders before the saved data is read, because the read would discard any edit.
  if (runtime === null) return null;

  return (
    <AppRuntimeContext value={runtime}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppearanceProvider>
          <LocalizationProvider>
            <ToastProvider>
              <RootNavigator />
            </ToastProvider>
          </LocalizationProvider>
        </AppearanceProvider>
      </SafeAreaProvider>
    </AppRuntimeContext>
  );
}
