import {hide as hideSplashScreen} from 'expo-splash-screen';
import {useEffect, type ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {styles} from '../styles/CrashScreen.styles';
import {StatusMessage} from './StatusMessage';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();

  // A crash during the first render would otherwise stay behind the splash screen.
  useEffect(() => hideSplashScreen(), []);

  return (
    <View style={styles.screen}>
      <StatusMessage
        illustration="hammerAndWrench"
        title={t('common.crash.title')}
        description={t('common.crash.description')}
        action={{
          label: t('common.crash.restart'),
          icon: 'refresh',
          onPress: resetErrorBoundary,
        }}
      />
    </View>
  );
}
