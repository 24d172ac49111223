import PersonAddOutlined from '@mui/icons-material/PersonAddOutlined';
import {Button, Card, Stack} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {useApi} from '../../shared/api/servicesContext';
import {usePagedQuery} from '../../shared/api/usePagedQuery';
import {DividedList} from '../../shared/components/DividedList';
import {ErrorAlert} from '../../shared/components/ErrorAlert';
import {LoadMoreButton} from '../../shared/components/LoadMoreButton';
import {PageHeader} from '../../shared/components/PageHeader';
import {QueryStateView} from '../../shared/components/QueryStateView';
import {StatusMessage} from '../../shared/components/StatusMessage';
import {useMessages} from '../../shared/i18n/useMessages';
import {InvitationDialog} from './InvitationDialog';
import {StaffRow} from './StaffRow';
import {STAFF_QUERY_KEY} from './useStaffReload';

export default function StaffPage(): ReactElement {
  const translate = useMessages();
  const api = useApi();
  const [isInviting, setIsInviting] = useState(false);
  const query = usePagedQuery({
    queryKey: STAFF_QUERY_KEY,
    loadPage: cursor => api.call('listStaff', {cursor}),
  });

  return (
    <>
      <PageHeader
        title={translate('staff.title')}
        description={translate('staff.description')}
        actions={
          <Button
            variant="contained"
            startIcon={<PersonAddOutlined />}
            onClick={() => setIsInviting(true)}>
            {translate('staff.invitation.open')}
          </Button>
        }
      />
      <QueryStateView query={query}>
        {({items: members}) => (
          <Stack sx={{gap: 2.5}}>
            <Card sx={{p: {xs: 2, sm: 3}}}>
              {members.length === 0 ? (
                <StatusMessage
                  title={translate('staff.emptyTitle')}
                  description={translate('staff.emptyDescription')}
                />
              ) : (
                <DividedList>
                  {members.map(member => (
                    <StaffRow key={member.userId} member={member} />
                  ))}
                </DividedList>
              )}
            </Card>
            <ErrorAlert error={query.error} onRetry={query.refetch} />
            <LoadMoreButton label={translate('staff.loadMore')} query={query} />
          </Stack>
        )}
      </QueryStateView>
      {isInviting && <InvitationDialog onClose={() => setIsInviting(false)} />}
    </>
  );
}
