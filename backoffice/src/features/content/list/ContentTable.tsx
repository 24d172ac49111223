import type {ContentCollectionName, ContentListItem} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {DataTable} from 'react-admin';
import {useMessages} from '../../../shared/i18n/useMessages';
import {ContentStateTag} from '../../../shared/components/ContentStateTag';
import {FieldValue} from '../FieldValue';
import {LIST_LAYOUTS} from './listLayouts';
import {RecordSummary} from './RecordSummary';
import {RowMenu} from './RowMenu';

const Column = DataTable.Col<ContentListItem>;

export function ContentTable({
  collectionName,
}: {
  collectionName: ContentCollectionName;
}): ReactElement {
  const translate = useMessages();
  const {titleField, columnFields} = LIST_LAYOUTS[collectionName];

  return (
    <DataTable
      aria-label={translate(`pages.${collectionName}`)}
      bulkActionButtons={false}
      rowClick="edit"
      size="medium">
      <Column
        source={titleField}
        label={`fields.${titleField}`}
        sx={{width: '100%', maxWidth: 0}}
        render={record => (
          <RecordSummary collectionName={collectionName} record={record} />
        )}
      />
      {columnFields.map(name => (
        <Column
          key={name}
          source={name}
          label={`fields.${name}`}
          disableSort={name === 'cityIds'}
          sx={{display: {xs: 'none', lg: 'table-cell'}, whiteSpace: 'nowrap'}}
          render={record => (
            <FieldValue name={name} value={Reflect.get(record, name)} />
          )}
        />
      ))}
      <Column
        source="contentState"
        label="fields.contentState"
        sx={{display: {xs: 'none', sm: 'table-cell'}}}
        render={record => <ContentStateTag state={record.contentState} />}
      />
      <Column
        label="content.list.actions"
        align="right"
        sx={{pl: 0}}
        render={record => (
          <RowMenu collectionName={collectionName} record={record} />
        )}
      />
    </DataTable>
  );
}
