import type {OfferSummary} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Button} from '@/shared/components/Button';
import {IconButton} from '@/shared/components/IconButton';
import {useOpenLink} from '@/shared/hooks/useOpenLink';
import {useServices} from '@/shared/services/appServices';
import {styles} from '../../styles/OfferDetail.styles';

export function OnlineCode({code}: {code: string}): ReactElement {
  const {t} = useTranslation();
  const {copyText, showSnackbar} = useServices();

  function copyCode(): void {
    copyText(code);
    showSnackbar(t('offers.detail.codeCopied'));
  }

  return (
    <View style={styles.codeBox}>
      <View style={styles.rowText}>
        <AppText variant="caption" color="textSecondary">
          {t('offers.detail.onlineCode')}
        </AppText>
        <AppText variant="code" selectable style={styles.code}>
          {code}
        </AppText>
      </View>
      <IconButton
        icon="content-copy"
        label={t('offers.detail.copyCode')}
        color="primaryText"
        onPress={copyCode}
      />
    </View>
  );
}

export function OpenShopButton({offer}: {offer: OfferSummary}): ReactElement {
  const {t} = useTranslation();
  const openLink = useOpenLink();
  return (
    <Button
      label={t('offers.detail.openShop')}
      icon="open-in-new"
      onPress={() => openLink(offer.onlineUrl)}
    />
  );
}
