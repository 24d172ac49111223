import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../routes/useAppNavigation';
import {IconButton} from './IconButton';

/** Leaves the screen: an arrow, or a cross on a modal screen. */
export function BackButton({
  isModal = false,
}: {
  isModal?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={isModal ? 'close' : 'arrow-left'}
      label={t(isModal ? 'common.close' : 'common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
