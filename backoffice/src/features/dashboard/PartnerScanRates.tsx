import {Button, LinearProgress, Typography} from '@mui/material';
import type {Statistics} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {DividedList} from '../../shared/components/DividedList';
import {RowText} from '../../shared/components/RowText';
import {SectionCard} from '../../shared/components/SectionCard';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import {getScanRate} from './scanRate';

const COLLAPSED_ROW_COUNT = 9;
const LOW_SCAN_RATE = 50;

function PartnerRow({
  partner,
}: {
  partner: Statistics['partners'][number];
}): ReactElement {
  const translate = useMessages();
  const {formatNumber} = useFormatters();
  const scanRate = getScanRate(partner);

  return (
    <li>
      <RowText
        title={partner.name}
        path={`/partners/${partner.partnerId}`}
        caption={translate('dashboard.scannedOfIssued', {
          scannedCount: formatNumber(partner.scannedCount),
          issuedCount: formatNumber(partner.issuedCount),
        })}
      />
      <LinearProgress
        aria-hidden
        variant="determinate"
        value={scanRate}
        color={scanRate < LOW_SCAN_RATE ? 'error' : 'primary'}
        sx={{flex: '0 0 24%', height: 8}}
      />
      <Typography variant="h4" component="p" align="right" sx={{minWidth: 44}}>
        {scanRate}%
      </Typography>
    </li>
  );
}

export function PartnerScanRates({
  partners,
}: Pick<Statistics, 'partners'>): ReactElement {
  const translate = useMessages();
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePartners = isExpanded
    ? partners
    : partners.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <SectionCard
      title={translate('dashboard.partners.title')}
      description={translate('dashboard.partners.description')}>
      {partners.length === 0 ? (
        <Typography color="textSecondary">
          {translate('dashboard.noCodes')}
        </Typography>
      ) : (
        <DividedList>
          {visiblePartners.map(partner => (
            <PartnerRow key={partner.partnerId} partner={partner} />
          ))}
        </DividedList>
      )}
      {visiblePartners.length < partners.length && (
        <Button onClick={() => setIsExpanded(true)}>
          {translate('dashboard.partners.showAll', {count: partners.length})}
        </Button>
      )}
    </SectionCard>
  );
}
