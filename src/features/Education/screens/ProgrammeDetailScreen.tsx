import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiQuery} from '@/shared/api/useApiQuery';
import {useCachedListItem} from '@/shared/api/useCachedListItem';
import {AppText} from '@/shared/components/AppText';
import {AttributeList, AttributeRow} from '@/shared/components/AttributeList';
import {Button} from '@/shared/components/Button';
import {DetailHeading} from '@/shared/components/DetailHeading';
import {DetailLayout} from '@/shared/components/DetailLayout';
import {DetailStateView} from '@/shared/components/DetailStateView';
import {Tag} from '@/shared/components/Tag';
import {useOpenLink} from '@/shared/hooks/useOpenLink';
import type {RootScreenProps} from '@/shared/routes/routeParams';
import {LEVEL_ILLUSTRATIONS} from '../utils/levelIllustrations';
import {listProgrammeAttributes} from '../utils/listProgrammeAttributes';

export function ProgrammeDetailScreen({
  route,
}: RootScreenProps<'ProgrammeDetail'>): ReactElement {
  const {t} = useTranslation();
  const openLink = useOpenLink();
  const {programmeId} = route.params;
  const query = useApiQuery(
    'getProgramme',
    {programmeId},
    {fallbackData: useCachedListItem('listProgrammes', programmeId)},
  );

  return (
    <DetailStateView query={query}>
      {programme => (
        <DetailLayout
          title={programme.name}
          hero={{illustration: LEVEL_ILLUSTRATIONS[programme.level]}}
          updatedAt={query.updatedAt}
          footer={
            <Button
              label={t('education.openWebsite')}
              icon="open-in-new"
              onPress={() => openLink(programme.url)}
            />
          }>
          <DetailHeading title={programme.name}>
            <Tag
              tone="primary"
              label={t(`education.levels.${programme.level}`)}
            />
          </DetailHeading>
          <AttributeList>
            <AttributeRow
              icon="school-outline"
              label={t('education.institution')}
              value={programme.institution}
            />
            {listProgrammeAttributes(programme, t).map(attribute => (
              <AttributeRow key={attribute.label} {...attribute} />
            ))}
          </AttributeList>
          <AppText color="textSecondary">{t('education.websiteHint')}</AppText>
        </DetailLayout>
      )}
    </DetailStateView>
  );
}
