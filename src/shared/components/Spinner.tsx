import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useUnistyles} from 'react-native-unistyles';
import type {ColorName} from '../styles/themes';

export function Spinner({
  color = 'primaryText',
}: {
  color?: ColorName;
}): ReactElement {
  const {t} = useTranslation();
  const {theme} = useUnistyles();
  return (
    <ActivityIndicator
      color={theme.colors[color]}
      aria-label={t('common.loading')}
    />
  );
}
