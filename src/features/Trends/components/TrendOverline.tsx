import type {TrendItem} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/shared/components/AppText';
import {useFormatters} from '@/shared/i18n/useFormatters';

export function TrendOverline({
  item: {topic, publishedAt},
}: {
  item: TrendItem;
}): ReactElement {
  const {t} = useTranslation();
  const {formatRelativeDay} = useFormatters();

  return (
    <AppText variant="small" color="textSecondary">
      {t(`common.topics.${topic}`)}
      {publishedAt && ` · ${formatRelativeDay(publishedAt)}`}
    </AppText>
  );
}
