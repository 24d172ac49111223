import {Box, Typography} from '@mui/material';
import type {ImportKind} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {DividedList} from '../../shared/components/DividedList';
import {RowText} from '../../shared/components/RowText';
import {SectionCard} from '../../shared/components/SectionCard';
import {Tag} from '../../shared/components/Tag';
import {CsvDownloadButton} from '../../shared/files/CsvDownloadButton';
import {useLanguage, useMessages} from '../../shared/i18n/useMessages';
import {describeChoices} from './describeProblems';
import {EXAMPLE_ROWS} from './exampleRows';
import {IMPORT_FIELDS, OPTIONAL_COLUMNS} from './parser/importFields';

export function ColumnGuide({kind}: {kind: ImportKind}): ReactElement {
  const translate = useMessages();
  const exampleRow = EXAMPLE_ROWS[useLanguage()][kind];
  const fields = IMPORT_FIELDS[kind];

  return (
    <SectionCard
      title={translate('imports.columns.title')}
      description={translate('imports.columns.description')}
      actions={
        <CsvDownloadButton
          label={translate('imports.columns.template')}
          fileName={translate('imports.columns.templateName', {
            kind: translate(`imports.kinds.${kind}`),
          })}
          rows={[fields.map(field => translate(`fields.${field}`)), exampleRow]}
        />
      }>
      <DividedList sx={{'& > li': {py: 1}}}>
        {fields.map((field, index) => (
          <li key={field}>
            <RowText
              title={translate(`fields.${field}`)}
              caption={describeChoices(translate, field) ?? exampleRow[index]}
            />
            {OPTIONAL_COLUMNS.includes(field) && (
              <Tag>{translate('imports.columns.optional')}</Tag>
            )}
          </li>
        ))}
      </DividedList>
      <Box sx={{p: 2, borderRadius: '12px', bgcolor: 'brand.background'}}>
        <Typography variant="caption" component="p" color="textSecondary">
          {translate(`imports.duplicateRules.${kind}`)}
        </Typography>
      </Box>
    </SectionCard>
  );
}
