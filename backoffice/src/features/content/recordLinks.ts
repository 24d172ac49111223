import ContentCopy from '@mui/icons-material/ContentCopy';
import GroupOutlined from '@mui/icons-material/GroupOutlined';
import NotificationsOutlined from '@mui/icons-material/NotificationsOutlined';
import type {SvgIcon} from '@mui/material';
import {
  PUSH_COLLECTION_NAMES,
  type ContentCollectionName,
  type ContentMetadata,
} from '@zuckerl/contracts';
import {COLLECTION_ICONS} from '../../shared/components/collectionIcons';
import type {MessageKey} from '../../shared/i18n/useMessages';

interface RecordLink {
  labelKey: MessageKey;
  Icon: typeof SvgIcon;
  path: string;
}

/** The pages that a stored record leads to, from its list row and from its form. */
export function getRecordLinks(
  collectionName: ContentCollectionName,
  {id, publishedAt, isArchived}: ContentMetadata,
): RecordLink[] {
  const links: RecordLink[] = [];
  if (collectionName === 'contests') {
    links.push({
      labelKey: 'content.actions.showEntries',
      Icon: GroupOutlined,
      path: `/contests/${id}/entries`,
    });
  }
  if (collectionName === 'partners') {
    const filter = encodeURIComponent(JSON.stringify({partnerId: id}));
    links.push({
      labelKey: 'content.actions.showOffers',
      Icon: COLLECTION_ICONS.offers,
      path: `/offers?filter=${filter}`,
    });
  }
  if (
    PUSH_COLLECTION_NAMES.some(name => name === collectionName) &&
    publishedAt &&
    !isArchived
  ) {
    links.push({
      labelKey: 'content.actions.sendPush',
      Icon: NotificationsOutlined,
      path: `/pushes/create?collectionName=${collectionName}&recordId=${id}`,
    });
  }
  links.push({
    labelKey: 'content.actions.duplicate',
    Icon: ContentCopy,
    path: `/${collectionName}/create?sourceId=${id}`,
  });
  return links;
}
