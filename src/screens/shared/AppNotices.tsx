import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_TRIP_DAY_COUNT } from '../../domain/trip';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { Notice } from '../../ui/Notice';
import { space } from '../../ui/theme';

/** The problems that show on every screen. */
export function AppNotices(): ReactElement {
  const { t } = useLocalization();
  const { retryStorage, dismissAddressProblem } = useActions();
  const storageProblem = useAppState((state) => state.storageProblem);
  const addressProblem = useAppState((state) => state.addressProblem);

  return (
    <View style={styles.container}>
      {storageProblem && (
        <Notice
          tone="warning"
          message={t(`storage.${storageProblem}`)}
          actions={[{ label: t('common.retry'), onPress: () => void retryStorage() }]}
        />
      )}
      {addressProblem && (
        <Notice
          tone="warning"
          message={t(`address.${addressProblem}`, { maxDays: MAX_TRIP_DAY_COUNT })}
          actions={[{ label: t('common.dismiss'), onPress: dismissAddressProblem }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: space.md } });
