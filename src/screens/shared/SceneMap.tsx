import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useLocalization } from '../../i18n/localization';
import type { MapProps } from '../../ports';
import { usePorts } from '../../state/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { useIsMotionReduced } from '../../ui/motion';
import { useTheme } from '../../ui/theme';

type SceneMapProps = Pick<MapProps, 'scene' | 'selectedId' | 'onSelect'> & { description: string };

/** The platform's map in the app's theme and language. The screen survives if the map fails. */
export function SceneMap({ description, ...props }: SceneMapProps): ReactElement {
  const { t } = useLocalization();
  const { components } = usePorts();
  const { isDark, color } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  return (
    <ErrorBoundary fallback={<EmptyState message={t('common.loadFailed')} />}>
      <components.Map
        {...props}
        isDark={isDark}
        isMotionReduced={isMotionReduced}
        colors={{
          background: color.line,
          surface: color.card,
          text: color.text,
          ring: color.accent,
          lift: color.textMuted,
        }}
        labels={{ map: description, zoomIn: t('map.zoomIn'), zoomOut: t('map.zoomOut') }}
      />
    </ErrorBoundary>
  );
}
