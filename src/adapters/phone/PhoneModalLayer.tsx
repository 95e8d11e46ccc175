import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import type { ModalLayerProps } from '../../ports';

/** The native stack presents the sheet's screen, and closes it on Android's back button. */
export function PhoneModalLayer({ onRequestClose, children }: ModalLayerProps): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      accessibilityViewIsModal
      onAccessibilityEscape={onRequestClose}
      style={styles.layer}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
