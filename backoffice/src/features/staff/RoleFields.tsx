import {FormControl, FormHelperText, FormLabel} from '@mui/material';
import {STAFF_ROLES, type StaffMember} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {RecordPicker} from '../../shared/components/RecordPicker';
import {SegmentedControl} from '../../shared/components/SegmentedControl';
import {useMessages} from '../../shared/i18n/useMessages';

export type RoleValues = Pick<StaffMember, 'role' | 'partnerId'>;

export function RoleFields(): ReactElement {
  const translate = useMessages();
  const {field: roleField} = useController<RoleValues, 'role'>({name: 'role'});
  const {field: partnerField, fieldState} = useController<
    RoleValues,
    'partnerId'
  >({name: 'partnerId'});

  return (
    <>
      <FormControl>
        <FormLabel component="span">{translate('staff.role')}</FormLabel>
        <SegmentedControl
          label={translate('staff.role')}
          choices={STAFF_ROLES.map(value => ({
            value,
            label: translate(`staff.roles.${value}`),
          }))}
          value={roleField.value}
          onChange={roleField.onChange}
        />
        <FormHelperText>
          {translate(`staff.roleHints.${roleField.value}`)}
        </FormHelperText>
      </FormControl>
      {roleField.value === 'partner' && (
        <RecordPicker
          collectionName="partners"
          label={translate('fields.partnerId')}
          recordId={partnerField.value ?? ''}
          errorMessage={fieldState.error?.message}
          onChange={partnerField.onChange}
        />
      )}
    </>
  );
}
