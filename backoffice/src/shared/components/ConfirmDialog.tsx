import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {useMessages} from '../i18n/useMessages';

interface ConfirmDialogProps {
  title: string;
  description?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  maxWidth?: 'xs' | 'sm';
  onConfirm: () => void;
  onCancel: () => void;
  /** Fields or messages. Enter in a field confirms. */
  children?: ReactNode;
}

/** Open while it is mounted. */
export function ConfirmDialog({
  title,
  description,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isPending = false,
  maxWidth = 'xs',
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const translate = useMessages();

  return (
    <Dialog
      open
      maxWidth={maxWidth}
      onClose={(_, reason) => {
        if (reason === 'escapeKeyDown' && !isPending) {
          onCancel();
        }
      }}>
      <form
        noValidate
        onSubmit={event => {
          event.preventDefault();
          // React bubbles the event through the portal to a form around the dialog.
          event.stopPropagation();
          onConfirm();
        }}>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent sx={{display: 'flex', flexDirection: 'column', gap: 2}}>
          {description && <DialogContentText>{description}</DialogContentText>}
          {children}
        </DialogContent>
        <DialogActions>
          <Button disabled={isPending} onClick={onCancel}>
            {cancelLabel ?? translate('common.cancel')}
          </Button>
          <Button
            type="submit"
            variant="contained"
            color={isDestructive ? 'error' : 'primary'}
            loading={isPending}>
            {confirmLabel}
          </Button>
        </DialogActions>
      </form>
    </Dialog>
  );
}
