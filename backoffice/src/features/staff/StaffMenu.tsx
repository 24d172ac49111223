import MoreVert from '@mui/icons-material/MoreVert';
import {IconButton, Menu, MenuItem} from '@mui/material';
import type {StaffMember} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {useNotify} from 'react-admin';
import {describeError} from '../../shared/i18n/describeErrors';
import {useLanguage, useMessages} from '../../shared/i18n/useMessages';
import {RevocationDialog, RoleChangeDialog} from './RoleDialogs';
import {useInvitation} from './useInvitation';

type DialogName = 'roleChange' | 'revocation';

export function StaffMenu({member}: {member: StaffMember}): ReactElement {
  const translate = useMessages();
  const language = useLanguage();
  const notify = useNotify();
  const invitation = useInvitation();
  const [anchorElement, setAnchorElement] = useState<HTMLElement | null>(null);
  const [openDialog, setOpenDialog] = useState<DialogName | null>(null);
  const {email, role, partnerId} = member;

  function showDialog(dialogName: DialogName): void {
    setAnchorElement(null);
    setOpenDialog(dialogName);
  }

  function resendInvitation(): void {
    setAnchorElement(null);
    invitation.mutate(
      {email, role, partnerId, language},
      {
        onError: error =>
          notify(describeError(translate, error), {type: 'error'}),
      },
    );
  }

  return (
    <>
      <IconButton
        aria-label={translate('staff.actions', {email})}
        aria-haspopup="menu"
        loading={invitation.isPending}
        onClick={event => setAnchorElement(event.currentTarget)}>
        <MoreVert />
      </IconButton>
      <Menu
        anchorEl={anchorElement}
        open={anchorElement !== null}
        onClose={() => setAnchorElement(null)}>
        {!member.lastSignInAt && (
          <MenuItem onClick={resendInvitation}>
            {translate('staff.invitation.resend')}
          </MenuItem>
        )}
        <MenuItem onClick={() => showDialog('roleChange')}>
          {translate('staff.roleChange.title')}
        </MenuItem>
        <MenuItem
          onClick={() => showDialog('revocation')}
          sx={{color: 'error.main'}}>
          {translate('staff.revocation.action')}
        </MenuItem>
      </Menu>
      {openDialog === 'roleChange' && (
        <RoleChangeDialog member={member} onClose={() => setOpenDialog(null)} />
      )}
      {openDialog === 'revocation' && (
        <RevocationDialog member={member} onClose={() => setOpenDialog(null)} />
      )}
    </>
  );
}
