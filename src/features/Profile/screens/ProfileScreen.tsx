import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {VerificationNotice} from '@/features/Auth';
import {AppText} from '@/shared/components/AppText';
import {BrandHeader} from '@/shared/components/BrandHeader';
import {BrandScrollScreen} from '@/shared/components/BrandScrollScreen';
import {Button} from '@/shared/components/Button';
import {Card} from '@/shared/components/Card';
import {Illustration} from '@/shared/components/Illustration';
import {OfflineBanner} from '@/shared/components/OfflineBanner';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useSession} from '@/shared/session/useSession';
import {AccountSettings} from '../components/AccountSettings';
import {ActivityTiles} from '../components/ActivityTiles';
import {AppSettings} from '../components/AppSettings';
import {NotificationSettings} from '../components/NotificationSettings';
import {PersonalSettings} from '../components/PersonalSettings';
import {styles} from '../styles/ProfileScreen.styles';

export function ProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {user} = useSession();

  return (
    <BrandScrollScreen>
      <BrandHeader style={styles.header}>
        <OfflineBanner updatedAt={0} />
        <View style={styles.identity}>
          <View style={styles.identityText}>
            <AppText variant="display" color="onPrimary" role="heading">
              {t('profile.title')}
            </AppText>
            <AppText color="onPrimary" numberOfLines={2}>
              {user ? (user.email ?? user.phoneNumber) : t('profile.guest')}
            </AppText>
          </View>
          <Illustration name="candy" size={38} style={styles.avatar} />
        </View>
      </BrandHeader>
      <View style={styles.content}>
        {user ? (
          <ActivityTiles />
        ) : (
          <Card style={styles.guestCard}>
            <AppText variant="bodyMedium">
              {t('profile.guestInvitation')}
            </AppText>
            <Button
              label={t('common.signIn')}
              onPress={() => navigation.navigate('SignIn')}
            />
          </Card>
        )}
        <VerificationNotice />
        <PersonalSettings />
        <NotificationSettings />
        <AppSettings />
        {user && <AccountSettings />}
      </View>
    </BrandScrollScreen>
  );
}
