import {Stack} from '@mui/material';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import type {ImportKind} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {useApi} from '../../shared/api/servicesContext';
import {UnsavedChangesGuard} from '../../shared/forms/UnsavedChangesGuard';
import {ImportPreview} from './ImportPreview';
import {ImportProgressCard} from './ImportProgressCard';
import {ImportReport} from './ImportReport';
import type {ParsedImportFile} from './parser/parseImportFile';
import {INITIAL_PROGRESS, sendRows, type ImportRequest} from './sendRows';
import {useCoordinateEdits} from './useCoordinateEdits';

interface FileImportProps {
  kind: ImportKind;
  parsedFile: ParsedImportFile;
  onRestart: () => void;
}

/** Takes a parsed file from its preview through the upload to the report. */
export function FileImport({
  kind,
  parsedFile,
  onRestart,
}: FileImportProps): ReactElement {
  const api = useApi();
  const queryClient = useQueryClient();
  const coordinateEdits = useCoordinateEdits();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const {
    mutate: startImport,
    variables: request,
    error,
    isSuccess,
    reset,
  } = useMutation({
    mutationFn: (importRequest: ImportRequest) =>
      sendRows(api, importRequest, progress, setProgress),
    // react-admin keys its cached lists and records by collection name.
    onSettled: () =>
      queryClient.removeQueries({
        queryKey: [kind === 'branches' ? 'offers' : kind],
      }),
  });

  function returnToPreview(): void {
    setProgress(INITIAL_PROGRESS);
    reset();
  }

  if (isSuccess) {
    return (
      <ImportReport target={request} result={progress} onRestart={onRestart} />
    );
  }
  return (
    <Stack sx={{gap: 2.5}}>
      {(request || coordinateEdits.hasEdits) && (
        <UnsavedChangesGuard recordPath="/import" />
      )}
      {request ? (
        <ImportProgressCard
          processedCount={progress.processedCount}
          rowCount={request.rows.length}
          error={error}
          onResume={() => startImport(request)}
          onBack={returnToPreview}
        />
      ) : (
        <ImportPreview
          kind={kind}
          parsedFile={parsedFile}
          coordinateEdits={coordinateEdits}
          onImport={startImport}
          onCancel={onRestart}
        />
      )}
    </Stack>
  );
}
