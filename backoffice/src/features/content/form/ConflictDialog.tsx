import {
  Alert,
  FormControl,
  FormControlLabel,
  FormLabel,
  Radio,
  RadioGroup,
  Typography,
} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {ConfirmDialog} from '../../../shared/components/ConfirmDialog';
import {useMessages} from '../../../shared/i18n/useMessages';
import {FieldValue} from '../FieldValue';
import type {FieldName} from '../messages/fieldMessages';
import {getPublicationStatus} from '../publication';
import {listChangedFields, listConflictingFields} from './formValues';
import type {Conflict} from './useContentEditor';

const VERSION_NAMES = ['local', 'remote'] as const;

interface ConflictDialogProps {
  conflict: Conflict;
  /** Receives the fields in which the editor gives up their own change. */
  onResolve: (discardedFields: string[]) => void;
  onCancel: () => void;
}

export function ConflictDialog({
  conflict,
  onResolve,
  onCancel,
}: ConflictDialogProps): ReactElement {
  const translate = useMessages();
  const [versionByField, setVersionByField] = useState<Record<string, string>>(
    {},
  );
  const conflictingFields = listConflictingFields(conflict);
  const adoptedFields = listChangedFields(
    conflict.base,
    conflict.remote,
  ).filter(name => !conflictingFields.includes(name));

  function getFieldLabel(name: string): string {
    return translate(`fields.${name as FieldName}`);
  }

  return (
    <ConfirmDialog
      maxWidth="sm"
      title={translate('conflict.title')}
      description={translate(
        conflictingFields.length > 0
          ? 'conflict.chooseDescription'
          : 'conflict.mergeDescription',
      )}
      confirmLabel={translate('conflict.merge')}
      onConfirm={() =>
        onResolve(
          conflictingFields.filter(name => versionByField[name] === 'remote'),
        )
      }
      onCancel={onCancel}>
      {conflictingFields.map(name => (
        <FormControl key={name} component="fieldset">
          <FormLabel component="legend">{getFieldLabel(name)}</FormLabel>
          <RadioGroup
            value={versionByField[name] ?? 'local'}
            onChange={(_, version) =>
              setVersionByField({...versionByField, [name]: version})
            }
            sx={{gap: 1}}>
            {VERSION_NAMES.map(version => (
              <FormControlLabel
                key={version}
                value={version}
                control={<Radio />}
                sx={{
                  m: 0,
                  p: 1,
                  gap: 0.5,
                  borderRadius: '16px',
                  bgcolor: 'brand.background',
                  '&:has(:checked)': {bgcolor: 'brand.primaryContainer'},
                }}
                label={
                  <>
                    <Typography variant="caption" color="textSecondary">
                      {translate(`conflict.${version}`)}
                    </Typography>
                    <Typography
                      component="span"
                      sx={{
                        display: 'block',
                        overflowWrap: 'anywhere',
                        whiteSpace: 'pre-line',
                      }}>
                      <FieldValue
                        name={name}
                        value={conflict[version][name]}
                        maxNameCount={10}
                      />
                    </Typography>
                  </>
                }
              />
            ))}
          </RadioGroup>
        </FormControl>
      ))}
      {adoptedFields.length > 0 && (
        <Alert severity="info">
          {translate('conflict.adopted', {
            fields: adoptedFields.map(getFieldLabel).join(', '),
          })}
        </Alert>
      )}
      {conflict.hasPublicationChanged && (
        <Alert severity="info">
          {translate(
            `conflict.statuses.${getPublicationStatus(conflict.remoteRecord)}`,
          )}
        </Alert>
      )}
    </ConfirmDialog>
  );
}
