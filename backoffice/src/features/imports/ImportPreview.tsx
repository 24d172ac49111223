import {Alert, Button, Card} from '@mui/material';
import type {ImportKind} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {MetricTiles} from '../../shared/components/MetricTiles';
import {SectionCard} from '../../shared/components/SectionCard';
import {SegmentedControl} from '../../shared/components/SegmentedControl';
import {StickyBar} from '../../shared/components/StickyBar';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import {OfferPicker} from './OfferPicker';
import type {ParsedImportFile} from './parser/parseImportFile';
import {RowTable} from './RowTable';
import type {ImportRequest} from './sendRows';
import type {CoordinateEdits} from './useCoordinateEdits';
import {useImportTarget} from './useImportTarget';

const ROW_FILTERS = ['invalid', 'all'] as const;
const PUBLICATION_MODES = ['drafts', 'publish'] as const;

interface ImportPreviewProps {
  kind: ImportKind;
  parsedFile: ParsedImportFile;
  coordinateEdits: CoordinateEdits;
  onImport: (request: ImportRequest) => void;
  onCancel: () => void;
}

export function ImportPreview({
  kind,
  parsedFile,
  coordinateEdits,
  onImport,
  onCancel,
}: ImportPreviewProps): ReactElement {
  const translate = useMessages();
  const {formatNumber} = useFormatters();
  const {offerId} = useImportTarget();
  // Filtering before the edits keeps a row in view while its coordinates are typed.
  const initiallyInvalidRows = parsedFile.rows.filter(
    row => row.issues.length > 0,
  );
  const [rowFilter, setRowFilter] = useState(
    initiallyInvalidRows.length > 0 ? 'invalid' : 'all',
  );
  const [publicationMode, setPublicationMode] = useState('drafts');
  const rows = parsedFile.rows.map(coordinateEdits.applyEdit);
  const validCount = rows.filter(row => row.issues.length === 0).length;
  const invalidCount = rows.length - validCount;
  const isBranchImport = kind === 'branches';

  function startImport(): void {
    onImport({
      kind,
      offerId,
      rows,
      publishedAt:
        publicationMode === 'publish' ? new Date().toISOString() : null,
    });
  }

  return (
    <>
      {isBranchImport && (
        <Card sx={{p: {xs: 2, sm: 3}}}>
          <OfferPicker isRequired />
        </Card>
      )}
      <MetricTiles
        metrics={[
          {
            label: translate('imports.rows.total'),
            value: formatNumber(rows.length),
          },
          {
            label: translate('imports.rows.ready'),
            value: formatNumber(validCount),
            color: 'success',
          },
          {
            label: translate('imports.rows.invalid'),
            value: formatNumber(invalidCount),
            color: invalidCount > 0 ? 'error' : undefined,
          },
        ]}
      />
      {parsedFile.ignoredHeaders.length > 0 && (
        <Alert severity="info">
          {translate('imports.columns.ignored', {
            names: parsedFile.ignoredHeaders.join(', '),
          })}
        </Alert>
      )}
      <SectionCard
        title={translate('imports.rows.preview')}
        actions={
          initiallyInvalidRows.length > 0 && (
            <SegmentedControl
              label={translate('imports.rows.check')}
              choices={ROW_FILTERS.map(value => ({
                value,
                label: translate(`imports.rows.${value}`),
              }))}
              value={rowFilter}
              onChange={setRowFilter}
            />
          )
        }>
        <RowTable
          key={rowFilter}
          kind={kind}
          rows={
            rowFilter === 'all'
              ? rows
              : initiallyInvalidRows.map(coordinateEdits.applyEdit)
          }
          coordinateEdits={coordinateEdits}
        />
      </SectionCard>
      <StickyBar>
        <Button onClick={onCancel} sx={{mr: 'auto'}}>
          {translate('imports.file.change')}
        </Button>
        {!isBranchImport && (
          <SegmentedControl
            label={translate('fields.publishedAt')}
            choices={PUBLICATION_MODES.map(value => ({
              value,
              label: translate(`imports.send.${value}`),
            }))}
            value={publicationMode}
            onChange={setPublicationMode}
          />
        )}
        <Button
          variant="contained"
          disabled={validCount === 0 || (isBranchImport && !offerId)}
          onClick={startImport}>
          {translate('imports.send.start', {
            smart_count: validCount,
            count: formatNumber(validCount),
          })}
        </Button>
      </StickyBar>
    </>
  );
}
