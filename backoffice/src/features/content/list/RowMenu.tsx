import ArchiveOutlined from '@mui/icons-material/ArchiveOutlined';
import MoreHoriz from '@mui/icons-material/MoreHoriz';
import UnarchiveOutlined from '@mui/icons-material/UnarchiveOutlined';
import {IconButton, ListItemIcon, Menu, MenuItem} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import type {
  ContentCollectionName,
  ContentListItem,
  ContentRecord,
} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {useDataProvider, useNotify, useRefresh} from 'react-admin';
import {Link} from 'react-router-dom';
import {describeError} from '../../../shared/i18n/describeErrors';
import {useMessages} from '../../../shared/i18n/useMessages';
import {getRecordTitle} from '../../../shared/api/getRecordTitle';
import {getRecordLinks} from '../recordLinks';

interface RowMenuProps {
  collectionName: ContentCollectionName;
  record: ContentListItem;
}

export function RowMenu({collectionName, record}: RowMenuProps): ReactElement {
  const translate = useMessages();
  const dataProvider = useDataProvider();
  const notify = useNotify();
  const refresh = useRefresh();
  const [anchorElement, setAnchorElement] = useState<HTMLElement | null>(null);
  const {id} = record;

  const {mutate: setArchived, isPending} = useMutation({
    async mutationFn(isArchived: boolean) {
      // A list item lacks an offer's branches, so saving it would remove them.
      const {data} = await dataProvider.getOne<ContentRecord>(collectionName, {
        id,
      });
      await dataProvider.update(collectionName, {
        id,
        data: {...data, isArchived},
        previousData: data,
      });
    },
    onSuccess(_, isArchived) {
      notify(`content.outcomes.${isArchived ? 'archived' : 'restored'}`);
      refresh();
    },
    onError: error => notify(describeError(translate, error), {type: 'error'}),
  });

  return (
    // A click that reaches the row opens the record.
    <span onClick={event => event.stopPropagation()}>
      <IconButton
        aria-label={translate('content.list.rowActions', {
          title: getRecordTitle(record),
        })}
        aria-haspopup="menu"
        loading={isPending}
        onClick={event => setAnchorElement(event.currentTarget)}
        sx={{width: 44, height: 44}}>
        <MoreHoriz />
      </IconButton>
      <Menu
        open={anchorElement !== null}
        anchorEl={anchorElement}
        onClose={() => setAnchorElement(null)}>
        {getRecordLinks(collectionName, record).map(
          ({labelKey, Icon, path}) => (
            <MenuItem
              key={path}
              component={Link}
              to={path}
              state={{_scrollToTop: true}}>
              <ListItemIcon>
                <Icon fontSize="small" />
              </ListItemIcon>
              {translate(labelKey)}
            </MenuItem>
          ),
        )}
        <MenuItem
          onClick={() => {
            setAnchorElement(null);
            setArchived(!record.isArchived);
          }}>
          <ListItemIcon>
            {record.isArchived ? (
              <UnarchiveOutlined fontSize="small" />
            ) : (
              <ArchiveOutlined fontSize="small" />
            )}
          </ListItemIcon>
          {translate(
            record.isArchived
              ? 'content.actions.restore'
              : 'content.actions.archive',
          )}
        </MenuItem>
      </Menu>
    </span>
  );
}
