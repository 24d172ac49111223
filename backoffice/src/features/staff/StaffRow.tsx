import {Avatar, Stack} from '@mui/material';
import type {StaffMember} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {RowText} from '../../shared/components/RowText';
import {Tag} from '../../shared/components/Tag';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import {useStaffMember} from '../auth';
import {StaffMenu} from './StaffMenu';

export function StaffRow({member}: {member: StaffMember}): ReactElement {
  const translate = useMessages();
  const {formatDate} = useFormatters();
  const isSelf = useStaffMember().userId === member.userId;
  const activity = member.lastSignInAt
    ? translate('staff.lastSignIn', {date: formatDate(member.lastSignInAt)})
    : translate('staff.pending');

  return (
    <li>
      <Avatar
        aria-hidden
        sx={{
          display: {xs: 'none', sm: 'flex'},
          bgcolor: 'brand.primaryContainer',
          color: 'brand.primaryText',
          typography: 'subtitle1',
        }}>
        {member.email.charAt(0).toUpperCase()}
      </Avatar>
      <Stack
        direction="row"
        sx={{
          flex: 1,
          minWidth: 0,
          alignItems: 'center',
          flexWrap: 'wrap',
          gap: 1,
        }}>
        <RowText
          title={member.email}
          caption={[member.partnerName, activity].filter(Boolean).join(' · ')}
        />
        <Stack direction="row" sx={{width: {xs: '100%', sm: 'auto'}, gap: 1}}>
          {isSelf && <Tag tone="inverse">{translate('staff.self')}</Tag>}
          <Tag tone={member.role === 'editor' ? 'primary' : 'neutral'}>
            {translate(`staff.roles.${member.role}`)}
          </Tag>
        </Stack>
      </Stack>
      <StaffMenu member={member} />
    </li>
  );
}
