import {Alert, AlertTitle, Box} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {IMPORT_KINDS} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {PageHeader} from '../../shared/components/PageHeader';
import {SectionCard} from '../../shared/components/SectionCard';
import {SegmentedControl} from '../../shared/components/SegmentedControl';
import {useMessages} from '../../shared/i18n/useMessages';
import {ColumnGuide} from './ColumnGuide';
import {describeFileError} from './describeProblems';
import {FileDropZone} from './FileDropZone';
import {FileImport} from './FileImport';
import {OfferPicker} from './OfferPicker';
import {parseImportFile} from './parser/parseImportFile';
import {useImportTarget} from './useImportTarget';

export default function ImportPage(): ReactElement {
  const translate = useMessages();
  const {kind, setKind} = useImportTarget();
  const {
    mutate: parseFile,
    data: parsedFile,
    variables: file,
    error,
    isPending,
    reset,
  } = useMutation({
    mutationFn: async (selectedFile: File) => ({
      kind,
      fileName: selectedFile.name,
      ...(await parseImportFile(kind, selectedFile)),
    }),
  });

  return (
    <>
      <PageHeader
        title={translate('imports.title')}
        description={
          parsedFile
            ? `${translate(`imports.kinds.${parsedFile.kind}`)} · ${parsedFile.fileName}`
            : translate('imports.description')
        }
      />
      {parsedFile ? (
        <FileImport
          kind={parsedFile.kind}
          parsedFile={parsedFile}
          onRestart={reset}
        />
      ) : (
        <Box
          sx={{
            display: 'grid',
            gridTemplateColumns: {
              xs: 'minmax(0, 1fr)',
              lg: 'minmax(0, 4fr) minmax(0, 3fr)',
            },
            alignItems: 'start',
            gap: 2.5,
          }}>
          <SectionCard title={translate('imports.kind')}>
            <SegmentedControl
              label={translate('imports.kind')}
              choices={IMPORT_KINDS.map(value => ({
                value,
                label: translate(`imports.kinds.${value}`),
              }))}
              value={kind}
              onChange={value => {
                reset();
                setKind(value);
              }}
            />
            {kind === 'branches' && <OfferPicker />}
            {error && (
              <Alert severity="error">
                <AlertTitle>{file?.name}</AlertTitle>
                {describeFileError(translate, error)}
              </Alert>
            )}
            <FileDropZone isPending={isPending} onSelect={parseFile} />
          </SectionCard>
          <ColumnGuide kind={kind} />
        </Box>
      )}
    </>
  );
}
