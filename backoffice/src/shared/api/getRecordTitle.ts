import type {ContentListItem, ContentRecord} from '@zuckerl/contracts';

export function getRecordTitle(
  record: ContentRecord | ContentListItem,
): string {
  if ('title' in record) {
    return record.title;
  }
  return 'name' in record ? record.name : record.question;
}
