import Add from '@mui/icons-material/Add';
import UploadFileOutlined from '@mui/icons-material/UploadFileOutlined';
import {Alert, Button, Typography} from '@mui/material';
import {LIMITS} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Link} from 'react-router-dom';
import {SectionCard} from '../../../../shared/components/SectionCard';
import {useFormatters} from '../../../../shared/i18n/formatters';
import {useMessages} from '../../../../shared/i18n/useMessages';
import {useCities} from '../../useCities';
import {BranchDialog} from './BranchDialog';
import {BranchList} from './BranchList';
import {findNearbyCityIds, updateCitySelection} from './nearbyCities';
import type {BranchValues, OfferValues} from './offerFormSchema';

export function BranchesSection({
  offerId,
}: {
  offerId: string | undefined;
}): ReactElement {
  const translate = useMessages();
  const {formatNumber} = useFormatters();
  const {cities} = useCities();
  const {
    field: {value: branches, onChange: setBranches},
    fieldState: {error},
  } = useController<OfferValues, 'branches'>({name: 'branches'});
  const {
    field: {value: cityIds, onChange: setCityIds},
  } = useController<OfferValues, 'cityIds'>({name: 'cityIds'});
  const [editedIndex, setEditedIndex] = useState<number | 'new' | null>(null);

  function changeBranches(nextBranches: BranchValues[]): void {
    setBranches(nextBranches);
    if (cityIds) {
      setCityIds(
        updateCitySelection(
          cityIds,
          findNearbyCityIds(cities, branches),
          findNearbyCityIds(cities, nextBranches),
        ),
      );
    }
  }

  return (
    <SectionCard
      title={translate('fields.branches')}
      description={
        branches.length > 0
          ? translate('branches.count', {
              smart_count: branches.length,
              count: formatNumber(branches.length),
            })
          : undefined
      }
      actions={
        <>
          {offerId && (
            <Button
              component={Link}
              to={`/import?kind=branches&offerId=${offerId}`}
              startIcon={<UploadFileOutlined />}>
              {translate('content.actions.import')}
            </Button>
          )}
          <Button
            variant="outlined"
            startIcon={<Add />}
            disabled={branches.length >= LIMITS.branchCount}
            onClick={() => setEditedIndex('new')}>
            {translate('branches.add')}
          </Button>
        </>
      }>
      {error && (
        <Alert severity="error">
          {error.type === 'min'
            ? translate('fieldErrors.noBranch')
            : error.message}
        </Alert>
      )}
      {branches.length >= LIMITS.branchCount && (
        <Alert role="note" severity="info">
          {translate('branches.limitReached')}
        </Alert>
      )}
      {branches.length === 0 ? (
        <Typography color="textSecondary">
          {translate(offerId ? 'branches.empty' : 'branches.emptyUnsaved')}
        </Typography>
      ) : (
        <BranchList
          branches={branches}
          onEdit={setEditedIndex}
          onRemove={index => changeBranches(branches.toSpliced(index, 1))}
        />
      )}
      {editedIndex !== null && (
        <BranchDialog
          branch={editedIndex === 'new' ? undefined : branches[editedIndex]}
          onConfirm={branch => {
            changeBranches(
              editedIndex === 'new'
                ? [branch, ...branches]
                : branches.with(editedIndex, branch),
            );
            setEditedIndex(null);
          }}
          onCancel={() => setEditedIndex(null)}
        />
      )}
    </SectionCard>
  );
}
