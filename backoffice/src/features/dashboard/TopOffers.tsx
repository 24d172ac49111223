import {Avatar, Typography} from '@mui/material';
import type {Statistics} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {DividedList} from '../../shared/components/DividedList';
import {RowText} from '../../shared/components/RowText';
import {SectionCard} from '../../shared/components/SectionCard';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';

export function TopOffers({
  offers,
}: {
  offers: Statistics['topOffers'];
}): ReactElement {
  const translate = useMessages();
  const {formatNumber} = useFormatters();

  return (
    <SectionCard
      title={translate('dashboard.topOffers.title')}
      description={translate('dashboard.topOffers.description')}>
      {offers.length === 0 ? (
        <Typography color="textSecondary">
          {translate('dashboard.noCodes')}
        </Typography>
      ) : (
        <DividedList>
          {offers.map(({offerId, title, partnerName, issuedCount}, index) => (
            <li key={offerId}>
              <Avatar
                sx={{
                  width: 32,
                  height: 32,
                  bgcolor: 'brand.primaryContainer',
                  color: 'brand.primaryText',
                  typography: 'subtitle2',
                }}>
                {index + 1}
              </Avatar>
              <RowText
                title={title}
                caption={partnerName}
                path={`/offers/${offerId}`}
              />
              <Typography variant="h4" component="p">
                {formatNumber(issuedCount)}
              </Typography>
            </li>
          ))}
        </DividedList>
      )}
    </SectionCard>
  );
}
