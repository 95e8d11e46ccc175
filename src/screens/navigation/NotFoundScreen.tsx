import type { ReactElement } from 'react';
import { useLocalization } from '../../i18n/localization';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScreenScrollView } from '../shared/Screen';
import type { ScreenProps } from './routes';

export function NotFoundScreen({ navigation }: ScreenProps<'NotFound'>): ReactElement {
  const { t } = useLocalization();
  return (
    <Screen title={t('address.notFoundTitle')}>
      <ScreenScrollView>
        <EmptyState
          message={t('address.unknownPage')}
          action={{ label: t('address.goToRanking'), onPress: () => navigation.popToTop() }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
