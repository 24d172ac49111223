import type {Passkey} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Card} from '@/shared/components/Card';
import {IconButton} from '@/shared/components/IconButton';
import {IllustrationTile} from '@/shared/components/IllustrationTile';
import {Spinner} from '@/shared/components/Spinner';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {usePasskeyRemoval} from '../hooks/usePasskeyRemoval';
import {styles} from '../styles/PasskeyRow.styles';

export function PasskeyRow({passkey}: {passkey: Passkey}): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {confirmRemoval, isPending} = usePasskeyRemoval(passkey);
  const {name, createdAt, lastUsedAt} = passkey;

  return (
    <Card style={styles.row}>
      <IllustrationTile name="key" />
      <View accessible style={styles.text}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('auth.passkeys.createdAt', {date: formatDate(createdAt)})}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {lastUsedAt
            ? t('auth.passkeys.lastUsedAt', {date: formatDate(lastUsedAt)})
            : t('auth.passkeys.neverUsed')}
        </AppText>
      </View>
      <View style={styles.action}>
        {isPending ? (
          <Spinner />
        ) : (
          <IconButton
            icon="trash-can-outline"
            label={t('auth.passkeys.removeLabel', {name})}
            color="danger"
            background={null}
            onPress={() => void confirmRemoval()}
          />
        )}
      </View>
    </Card>
  );
}
