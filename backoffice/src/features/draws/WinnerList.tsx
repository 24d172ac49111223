import {Box, Button} from '@mui/material';
import type {Draw, Entrant} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {DividedList} from '../../shared/components/DividedList';
import {RowText} from '../../shared/components/RowText';
import {SectionCard} from '../../shared/components/SectionCard';
import {Tag} from '../../shared/components/Tag';
import {CsvDownloadButton} from '../../shared/files/CsvDownloadButton';
import {useMessages, type Translate} from '../../shared/i18n/useMessages';
import trophyUrl from '../../shared/illustrations/trophy.webp';
import {describeContact, describeVerification} from './describeContact';
import {DrawLog} from './DrawLog';
import {RedrawDialog} from './RedrawDialog';
import {UnsentMailAlert} from './UnsentMailAlert';

function buildExportRows(translate: Translate, winners: Entrant[]): string[][] {
  return [
    [
      translate('common.email'),
      translate('draws.columns.phone'),
      translate('draws.columns.status'),
      translate('draws.columns.answer'),
    ],
    ...winners.map(winner => [
      winner.email ?? '',
      winner.phoneNumber ?? '',
      describeVerification(translate, winner),
      winner.answer ?? '',
    ]),
  ];
}

function MailStatusTag({winner}: {winner: Entrant}): ReactElement | null {
  const translate = useMessages();

  const isAccountDeleted = !winner.email && !winner.phoneNumber;
  if (isAccountDeleted) {
    return null;
  }
  if (winner.notifiedAt) {
    return <Tag tone="success">{translate('draws.winners.mailed')}</Tag>;
  }
  return winner.email ? (
    <Tag tone="danger">{translate('draws.winners.notMailed')}</Tag>
  ) : (
    <Tag tone="primary">{translate('draws.winners.phoneOnly')}</Tag>
  );
}

export function WinnerList({draw}: {draw: Draw}): ReactElement {
  const translate = useMessages();
  const [replacedUserId, setReplacedUserId] = useState<string | null>(null);
  const replacedWinner = draw.winners.find(
    ({userId}) => userId === replacedUserId,
  );

  return (
    <SectionCard
      title={translate('draws.winners.title')}
      actions={
        <CsvDownloadButton
          label={translate('draws.winners.export')}
          fileName={translate('draws.winners.fileName')}
          rows={buildExportRows(translate, draw.winners)}
        />
      }>
      <UnsentMailAlert draw={draw} />
      <DividedList>
        {draw.winners.map(winner => (
          <Box component="li" key={winner.id} sx={{flexWrap: 'wrap'}}>
            <img src={trophyUrl} alt="" width={40} height={40} />
            <RowText
              title={describeContact(translate, winner)}
              caption={[describeVerification(translate, winner), winner.answer]
                .filter(Boolean)
                .join(' · ')}
            />
            <MailStatusTag winner={winner} />
            <Button
              size="small"
              onClick={() => setReplacedUserId(winner.userId)}>
              {translate('draws.redraw.start')}
            </Button>
          </Box>
        ))}
      </DividedList>
      <DrawLog draw={draw} />
      {replacedWinner && (
        <RedrawDialog
          winner={replacedWinner}
          onClose={() => setReplacedUserId(null)}
        />
      )}
    </SectionCard>
  );
}
