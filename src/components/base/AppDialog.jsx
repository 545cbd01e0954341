import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {ConfirmContext} from '../../hooks/session/useConfirm.js';
import {useFrozenLayout} from '../../hooks/session/useLayout.js';
import {colors, metrics} from '../../utils/theme.js';
import AppButton from './AppButton.jsx';
import AppText from './AppText.jsx';
import ButtonRow from './ButtonRow.jsx';
import Notice from './Notice.jsx';
import useDialogScans from './useDialogScans.js';
import useFocusTrap from './useFocusTrap.js';

/**
 * A dialog that is open while it is mounted. `actions` are its buttons besides Cancel. Children render
 * in a portal, so they have no navigation or form context of the screen. `hasList`: as in Screen.
 * Scans are refused, unless `onScan(scanEvent)` returns true or `forwardsScans` leaves them to the screen.
 */
export default function AppDialog({
  title,
  onClose,
  closeLabel,
  actions,
  hasList,
  isDismissable = true,
  forwardsScans,
  onScan,
  onKeyDown,
  children,
}) {
  const {t} = useTranslation();
  const hasRefusedScan = useDialogScans({isEnabled: !forwardsScans, onScan});
  // The portal's host is outside ConfirmProvider, whose own dialog needs it.
  const confirmContext = useContext(ConfirmContext);
  useFrozenLayout();
  const dialogRef = useFocusTrap(onClose);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.fill}>
          <Modal
            visible
            dismissable={isDismissable}
            dismissableBackButton
            onDismiss={onClose}
            overlayAccessibilityLabel={t('dismissDialog')}
            style={styles.wrapper}
            contentContainerStyle={styles.surface}>
            <View
              ref={dialogRef}
              role="dialog"
              aria-label={title}
              onKeyDown={onKeyDown}
              style={styles.dialog}>
              <AppText
                role="heading"
                aria-level={2}
                variant="section"
                numberOfLines={3}>
                {title}
              </AppText>
              {hasRefusedScan && (
                <Notice
                  tone="danger"
                  title={t('scanInDialog.title')}
                  message={t('scanInDialog.message')}
                />
              )}
              {hasList ? (
                children
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  style={styles.scroller}
                  contentContainerStyle={styles.content}>
                  {children}
                </ScrollView>
              )}
              <ButtonRow style={styles.buttons}>
                <AppButton
                  isCompact
                  variant="outline"
                  label={closeLabel ?? t('cancel')}
                  onPress={onClose}
                />
                <ConfirmContext value={confirmContext}>
                  {actions}
                </ConfirmContext>
              </ButtonRow>
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  buttons: {justifyContent: 'flex-end'},
  wrapper: {padding: metrics.gutter},
  surface: {
    width: '100%',
    maxWidth: 460,
    maxHeight: '100%',
    alignSelf: 'center',
    borderRadius: 18,
    backgroundColor: colors.surface,
  },
  dialog: {flexShrink: 1, padding: 24, gap: 16},
  // The padding leaves room for a field's focus ring.
  scroller: {flexGrow: 0, margin: -2},
  content: {gap: 12, padding: 2},
});
