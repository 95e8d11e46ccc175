import { useState, type ReactElement } from 'react';
import { useLocalization } from '../../i18n/localization';
import { useActions } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { useToast } from '../../ui/Toast';

export function ClearDataButton(): ReactElement {
  const { t } = useLocalization();
  const { clearAllData } = useActions();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm(): Promise<void> {
    const result = await clearAllData();
    showToast(t(result === 'cleared' ? 'settings.cleared' : 'settings.clearFailed'));
  }

  return (
    <>
      <Button variant="danger" label={t('settings.clear')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.confirmClear')}
          message={t('settings.confirmClearDetail')}
          confirmLabel={t('settings.confirmClearAction')}
          onConfirm={() => void handleConfirm()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
