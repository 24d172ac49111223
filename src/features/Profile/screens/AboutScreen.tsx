import Constants from 'expo-constants';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Logo} from '@/shared/components/Logo';
import {Screen} from '@/shared/components/Screen';
import {useContentInsets} from '@/shared/hooks/useContentInsets';
import {useOpenLink} from '@/shared/hooks/useOpenLink';
import {useServices} from '@/shared/services/appServices';
import {InformationRow} from '../components/InformationRow';
import {SettingsGroup} from '../components/SettingsGroup';
import {SettingsRow} from '../components/SettingsRow';
import {styles} from '../styles/InformationScreen.styles';

const LEGAL_LINKS = [
  {name: 'imprintUrl', icon: 'office-building-outline'},
  {name: 'privacyUrl', icon: 'shield-lock-outline'},
  {name: 'termsUrl', icon: 'file-document-outline'},
] as const;

const CREDITS = [
  {
    name: 'illustrations',
    icon: 'palette-outline',
    source: 'Fluent Emoji, © Microsoft Corporation, MIT',
  },
  {
    name: 'typeface',
    icon: 'format-font',
    source: 'Kufam, SIL Open Font License 1.1',
  },
  {
    name: 'icons',
    icon: 'shape-outline',
    source: 'Material Design Icons, Apache 2.0',
  },
  {
    name: 'coordinates',
    icon: 'map-outline',
    source: 'GeoNames (geonames.org), CC BY 4.0',
  },
] as const;

export function AboutScreen(): ReactElement {
  const {t} = useTranslation();
  const {operatorLinks} = useServices();
  const insets = useContentInsets();
  const openLink = useOpenLink();

  return (
    <Screen title={t('profile.about.title')}>
      <ScrollView>
        <View style={styles.content(insets.bottom)}>
          <View style={styles.brand}>
            <Logo size={112} />
            <AppText variant="cardTitle" isCentered>
              {t('profile.about.tagline')}
            </AppText>
            <AppText color="textSecondary">
              {t('profile.about.version', {
                version: Constants.expoConfig?.version,
              })}
            </AppText>
          </View>
          <SettingsGroup>
            {LEGAL_LINKS.map(({name, icon}) => (
              <SettingsRow
                key={name}
                icon={icon}
                label={t(`profile.about.${name}`)}
                trailingIcon="open-in-new"
                onPress={() => openLink(operatorLinks[name])}
              />
            ))}
          </SettingsGroup>
          <SettingsGroup title={t('profile.about.credits')}>
            {CREDITS.map(({name, icon, source}) => (
              <InformationRow
                key={name}
                icon={icon}
                text={t(`profile.about.${name}`)}
                caption={source}
              />
            ))}
          </SettingsGroup>
        </View>
      </ScrollView>
    </Screen>
  );
}
