import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { ErrorNotice } from './Notice';
import { Overlay, useOverlayBounds } from './Overlay';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { useAsyncAction } from './useAsyncAction';

const MAX_WIDTH = 420;

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The dialog is busy until it settles, and shows its rejection. The caller closes the dialog. */
  onConfirm: () => Promise<unknown> | void;
  /** Null omits the button, for a dialog that only informs. */
  cancelLabel?: string | null;
  destructive?: boolean;
  onDismiss: () => void;
}

/** Open while it is mounted. `children` go between the message and the buttons. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  destructive,
  onDismiss,
  children,
}: PropsWithChildren<ConfirmDialogProps>) {
  const styles = useStyles();
  const { runAction, isPending, errorMessage } = useAsyncAction();
  const bounds = useOverlayBounds();
  const width = Math.min(bounds.width - 2 * SPACING.xl, MAX_WIDTH);
  const maxHeight = bounds.height - 2 * SPACING.xl;
  return (
    <Overlay>
      <Dialog
        visible
        dismissable={!isPending}
        onDismiss={onDismiss}
        style={[styles.dialog, { width }]}
      >
        <View role="alertdialog" aria-label={title} style={[styles.body, { maxHeight }]}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="onSurfaceVariant">{message}</AppText>
            {children}
            <ErrorNotice message={errorMessage} />
            <View style={[styles.actions, cancelLabel === null && styles.singleAction]}>
              <AppButton
                compact
                variant={destructive ? 'danger' : 'primary'}
                label={confirmLabel}
                busy={isPending}
                onPress={() => runAction(async () => onConfirm())}
              />
              {cancelLabel !== null && (
                <AppButton
                  variant="text"
                  label={cancelLabel}
                  disabled={isPending}
                  onPress={onDismiss}
                />
              )}
            </View>
          </ScrollView>
        </View>
      </Dialog>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: RADIUS.summary,
    backgroundColor: colors.surface,
  },
  body: { marginTop: 0 },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.md },
  singleAction: { marginBottom: SPACING.md },
  actions: { gap: SPACING.xs, marginTop: SPACING.sm },
}));
