import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useLocalization } from '../i18n/localization';
import { AppText } from './AppText';
import { Button } from './Button';
import { createThemedStyles, radius, space } from './theme';

type ConfirmDialogProps = {
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called after either choice. */
  onClose: () => void;
};

/** Confirms a destructive action. `Alert.alert` does nothing on the web. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalization();

  function handleConfirm(): void {
    onConfirm();
    onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message !== undefined && <AppText>{message}</AppText>}
          <View style={styles.actions}>
            <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
            <Button variant="danger" label={confirmLabel} onPress={handleConfirm} />
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ color }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: color.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.lg,
    backgroundColor: color.card,
  },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
}));
