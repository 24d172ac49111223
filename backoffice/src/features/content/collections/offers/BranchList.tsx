import DeleteOutline from '@mui/icons-material/DeleteOutline';
import EditOutlined from '@mui/icons-material/EditOutlined';
import {
  IconButton,
  List,
  ListItem,
  ListItemText,
  Pagination,
  TextField,
  Typography,
} from '@mui/material';
import {foldSearchText} from '@zuckerl/contracts';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslate} from 'react-admin';
import {useMessages} from '../../../../shared/i18n/useMessages';
import type {BranchValues} from './offerFormSchema';

const BRANCHES_PER_PAGE = 8;

function formatAddress({street, postcode, city}: BranchValues): string {
  return `${street}, ${postcode} ${city}`;
}

interface BranchListProps {
  branches: BranchValues[];
  onEdit: (index: number) => void;
  onRemove: (index: number) => void;
}

/** Renders one page of the matching branches, however many the offer has. */
export function BranchList({
  branches,
  onEdit,
  onRemove,
}: BranchListProps): ReactElement {
  const translate = useMessages();
  const translateReactAdmin = useTranslate();
  const [query, setQuery] = useState('');
  const [requestedPage, setRequestedPage] = useState(1);
  const rows = useMemo(
    () =>
      branches.map((branch, index) => ({
        branch,
        index,
        searchText: foldSearchText(`${branch.name} ${formatAddress(branch)}`),
      })),
    [branches],
  );
  const searchTerms = foldSearchText(query).split(' ');
  const matchingRows = rows.filter(({searchText}) =>
    searchTerms.every(term => searchText.includes(term)),
  );
  const pageCount = Math.ceil(matchingRows.length / BRANCHES_PER_PAGE);
  const page = Math.min(requestedPage, pageCount);

  return (
    <>
      {(branches.length > BRANCHES_PER_PAGE || query) && (
        <TextField
          type="search"
          label={translate('branches.search')}
          value={query}
          onChange={({target}) => {
            setQuery(target.value);
            setRequestedPage(1);
          }}
        />
      )}
      {matchingRows.length === 0 ? (
        <Typography color="textSecondary">
          {translate('content.list.noMatchTitle')}
        </Typography>
      ) : (
        <List disablePadding>
          {matchingRows
            .slice((page - 1) * BRANCHES_PER_PAGE, page * BRANCHES_PER_PAGE)
            .map(({branch, index}) => (
              <ListItem
                key={index}
                disableGutters
                sx={{py: 0.5, borderTop: 1, borderColor: 'divider'}}>
                <ListItemText
                  primary={branch.name}
                  secondary={formatAddress(branch)}
                  slotProps={{primary: {variant: 'subtitle1'}}}
                  sx={{overflowWrap: 'anywhere'}}
                />
                <IconButton
                  size="large"
                  aria-label={translate('branches.edit', {name: branch.name})}
                  onClick={() => onEdit(index)}>
                  <EditOutlined fontSize="small" />
                </IconButton>
                <IconButton
                  size="large"
                  aria-label={translate('branches.remove', {name: branch.name})}
                  onClick={() => onRemove(index)}>
                  <DeleteOutline fontSize="small" />
                </IconButton>
              </ListItem>
            ))}
        </List>
      )}
      {pageCount > 1 && (
        <Pagination
          aria-label={translate('fields.branches')}
          count={pageCount}
          page={page}
          onChange={(_, selectedPage) => setRequestedPage(selectedPage)}
          getItemAriaLabel={(type, itemPage) =>
            translateReactAdmin(`ra.navigation.${type}`, {
              page: itemPage,
              _: '',
            })
          }
          sx={{alignSelf: 'center'}}
        />
      )}
    </>
  );
}
