import {Box, Link, Stack, Typography} from '@mui/material';
import type {ContentCollectionName, ContentListItem} from '@zuckerl/contracts';
import {Fragment, type ReactElement} from 'react';
import {Link as RouterLink} from 'react-router-dom';
import {clampLines} from '../../../shared/components/clampLines';
import {COLLECTION_ICONS} from '../../../shared/components/collectionIcons';
import {ContentStateTag} from '../../../shared/components/ContentStateTag';
import {FieldValue} from '../FieldValue';
import {getRecordTitle} from '../../../shared/api/getRecordTitle';
import {JOB_ILLUSTRATIONS, PROGRAMME_ILLUSTRATIONS} from '../illustrations';
import {RemoteImage} from '../../../shared/components/RemoteImage';
import {LIST_LAYOUTS} from './listLayouts';

interface RecordSummaryProps {
  collectionName: ContentCollectionName;
  record: ContentListItem;
}

function getIllustrationUrl(record: ContentListItem): string | undefined {
  if ('type' in record) {
    return JOB_ILLUSTRATIONS[record.type];
  }
  return 'level' in record ? PROGRAMME_ILLUSTRATIONS[record.level] : undefined;
}

export function RecordSummary({
  collectionName,
  record,
}: RecordSummaryProps): ReactElement {
  const Icon = COLLECTION_ICONS[collectionName];
  const illustrationUrl = getIllustrationUrl(record);

  return (
    <Stack direction="row" sx={{alignItems: 'center', gap: 1.5}}>
      <RemoteImage
        url={'imageUrl' in record ? record.imageUrl : undefined}
        width={48}
        height={48}
        radius={12}
        fallback={
          illustrationUrl ? (
            <img src={illustrationUrl} alt="" width={34} height={34} />
          ) : (
            <Icon />
          )
        }
      />
      <Box sx={{minWidth: 0}}>
        <Link
          component={RouterLink}
          to={`/${collectionName}/${record.id}`}
          state={{_scrollToTop: true}}
          onClick={event => event.stopPropagation()}
          variant="subtitle1"
          color="textPrimary"
          sx={clampLines(2)}>
          {getRecordTitle(record)}
        </Link>
        <Typography variant="caption" color="textSecondary" sx={clampLines(1)}>
          {LIST_LAYOUTS[collectionName].subtitleFields.map((name, index) => (
            <Fragment key={name}>
              {index > 0 && ' · '}
              <FieldValue name={name} value={Reflect.get(record, name)} />
            </Fragment>
          ))}
        </Typography>
        <Box sx={{display: {sm: 'none'}, mt: 0.5}}>
          <ContentStateTag state={record.contentState} />
        </Box>
      </Box>
    </Stack>
  );
}
