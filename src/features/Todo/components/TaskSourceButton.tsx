import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/components/Button';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import type {TaskSource} from '../types/task';

const SOURCE_ICONS = {
  offer: 'ticket-percent-outline',
  contest: 'trophy-outline',
  job: 'briefcase-outline',
} as const;

interface TaskSourceButtonProps {
  source: TaskSource;
  /** Resolves to false if the user stays in the editor. */
  requestClose: () => Promise<boolean>;
}

export function TaskSourceButton({
  source: {kind, id},
  requestClose,
}: TaskSourceButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  async function openSource(): Promise<void> {
    if (!(await requestClose())) {
      return;
    }
    switch (kind) {
      case 'offer':
        return navigation.navigate('OfferDetail', {offerId: id});
      case 'contest':
        return navigation.navigate('ContestDetail', {contestId: id});
      case 'job':
        return navigation.navigate('JobDetail', {jobId: id});
    }
  }

  return (
    <Button
      variant="tonal"
      icon={SOURCE_ICONS[kind]}
      label={t(`todo.sources.${kind}`)}
      onPress={() => void openSource()}
    />
  );
}
