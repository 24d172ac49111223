import {Stack, TextField, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {clampLines} from '../../shared/components/clampLines';
import {Tag} from '../../shared/components/Tag';
import {useMessages} from '../../shared/i18n/useMessages';
import {describeRowIssue} from './describeProblems';
import {isCoordinateIssue, type ImportRow} from './parser/importRow';
import type {CoordinateEdits} from './useCoordinateEdits';

interface RowCheckProps {
  row: ImportRow;
  coordinateEdits?: CoordinateEdits;
}

/** The validation result of a row, with an input for coordinates that are missing or invalid. */
export function RowCheck({row, coordinateEdits}: RowCheckProps): ReactElement {
  const translate = useMessages();
  const typedText = coordinateEdits?.getText(row);
  const hasCoordinateIssue = row.issues.some(isCoordinateIssue);
  const isEditable =
    coordinateEdits !== undefined &&
    (hasCoordinateIssue || typedText !== undefined);
  // The input's own hint asks for missing coordinates.
  const listedIssues = row.issues.filter(
    issue =>
      !(isEditable && isCoordinateIssue(issue) && issue.rule === 'required'),
  );

  return (
    <Stack sx={{alignItems: 'flex-start', gap: 1}}>
      {isEditable && (
        <TextField
          autoComplete="off"
          placeholder={translate('fields.coordinates')}
          value={typedText ?? ''}
          error={hasCoordinateIssue}
          helperText={hasCoordinateIssue && translate('fieldHints.coordinates')}
          onChange={({target}) => coordinateEdits.setText(row, target.value)}
          slotProps={{
            htmlInput: {
              'aria-label': translate('imports.rows.coordinates', {
                rowNumber: row.rowNumber,
              }),
            },
          }}
        />
      )}
      {row.issues.length === 0 && (
        <Tag tone="success">{translate('imports.rows.ready')}</Tag>
      )}
      {listedIssues.map(issue => {
        const {subject, reason} = describeRowIssue(translate, row, issue);
        return (
          <div key={issue.field}>
            <Typography variant="subtitle2" color="error" sx={clampLines(1)}>
              {subject}
            </Typography>
            <Typography variant="body2">{reason}</Typography>
          </div>
        );
      })}
    </Stack>
  );
}
