import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { ModalLayerProps } from '../../ports';

/** react-native-web's `Modal` traps focus, closes on Escape and restores focus afterwards. */
export function BrowserModalLayer(props: ModalLayerProps): ReactElement {
  const { accessibilityLabel, onRequestClose, children } = props;
  return (
    <Modal transparent aria-label={accessibilityLabel} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
