import {Button, Typography} from '@mui/material';
import type {Statistics} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {Link} from 'react-router-dom';
import {DividedList} from '../../shared/components/DividedList';
import {RowText} from '../../shared/components/RowText';
import {SectionCard} from '../../shared/components/SectionCard';
import {Tag} from '../../shared/components/Tag';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';

export function ContestsAwaitingDraw({
  contests,
}: {
  contests: Statistics['contestsAwaitingDraw'];
}): ReactElement {
  const translate = useMessages();
  const {formatDate} = useFormatters();

  return (
    <SectionCard title={translate('dashboard.draws.title')}>
      {contests.length === 0 ? (
        <Typography color="textSecondary">
          {translate('dashboard.draws.empty')}
        </Typography>
      ) : (
        <DividedList>
          {contests.map(({id, title, drawAt}) => (
            <li key={id}>
              <RowText
                title={title}
                caption={translate('dashboard.draws.announced', {
                  date: formatDate(drawAt),
                })}
              />
              <Button
                component={Link}
                to={`/contests/${id}/entries`}
                state={{_scrollToTop: true}}
                variant="outlined"
                size="small"
                sx={{flexShrink: 0}}>
                {translate('dashboard.draws.open')}
              </Button>
            </li>
          ))}
        </DividedList>
      )}
    </SectionCard>
  );
}

export function OffersEndingSoon({
  offers,
}: {
  offers: Statistics['offersEndingSoon'];
}): ReactElement {
  const translate = useMessages();
  const {formatDate} = useFormatters();

  return (
    <SectionCard title={translate('dashboard.endingOffers.title')}>
      {offers.length === 0 ? (
        <Typography color="textSecondary">
          {translate('dashboard.endingOffers.empty')}
        </Typography>
      ) : (
        <DividedList>
          {offers.map(({id, title, partnerName, validTo}) => (
            <li key={id}>
              <RowText
                title={title}
                caption={partnerName}
                path={`/offers/${id}`}
              />
              <Tag>
                {translate('dashboard.endingOffers.until', {
                  date: formatDate(validTo),
                })}
              </Tag>
            </li>
          ))}
        </DividedList>
      )}
    </SectionCard>
  );
}
