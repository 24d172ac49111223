import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {PasskeysScreen, SignInScreen} from '@/features/Auth';
import {CareerTipDetailScreen, JobDetailScreen} from '@/features/Career';
import {ContestDetailScreen, MyEntriesScreen} from '@/features/Contests';
import {ProgrammeDetailScreen} from '@/features/Education';
import {
  OfferBranchesScreen,
  OfferDetailScreen,
  SavedOffersScreen,
} from '@/features/Offers';
import {
  BirthYearStepScreen,
  CityStepScreen,
  IntroScreen,
  NotificationStepScreen,
} from '@/features/Onboarding';
import {
  AboutScreen,
  AccountDeletionScreen,
  CitySelectionScreen,
} from '@/features/Profile';
import {MyRedemptionsScreen, RedemptionScreen} from '@/features/Redemptions';
import {usePreference} from '@/shared/preferences/usePreference';
import type {RootRouteParams} from '@/shared/routes/routeParams';
import {MainTabs} from './MainTabs';

const Stack = createNativeStackNavigator<RootRouteParams>();

export function RootNavigator(): ReactElement {
  const hasCompletedOnboarding = usePreference('hasCompletedOnboarding');

  return (
    // "lastUnhandled" opens a link that arrived during the onboarding once that has ended.
    <Stack.Navigator
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{headerShown: false}}>
      {hasCompletedOnboarding ? (
        <>
          <Stack.Screen name="MainTabs" component={MainTabs} />
          <Stack.Screen
            name="OfferDetail"
            component={OfferDetailScreen}
            getId={({params}) => params.offerId}
          />
          <Stack.Screen name="OfferBranches" component={OfferBranchesScreen} />
          <Stack.Screen name="SavedOffers" component={SavedOffersScreen} />
          <Stack.Screen name="MyRedemptions" component={MyRedemptionsScreen} />
          <Stack.Screen
            name="ContestDetail"
            component={ContestDetailScreen}
            getId={({params}) => params.contestId}
          />
          <Stack.Screen name="MyEntries" component={MyEntriesScreen} />
          <Stack.Screen name="JobDetail" component={JobDetailScreen} />
          <Stack.Screen
            name="CareerTipDetail"
            component={CareerTipDetailScreen}
          />
          <Stack.Screen
            name="ProgrammeDetail"
            component={ProgrammeDetailScreen}
          />
          <Stack.Screen name="Passkeys" component={PasskeysScreen} />
          <Stack.Screen name="CitySelection" component={CitySelectionScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen
            name="AccountDeletion"
            component={AccountDeletionScreen}
          />
          {/* Not native modals: on iOS those would cover sheets and the push banner. */}
          <Stack.Group
            screenOptions={{
              animation: 'slide_from_bottom',
              animationDuration: 320,
              gestureEnabled: false,
            }}>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Redemption" component={RedemptionScreen} />
          </Stack.Group>
        </>
      ) : (
        <>
          <Stack.Screen name="Onboarding" component={IntroScreen} />
          <Stack.Screen name="OnboardingCity" component={CityStepScreen} />
          <Stack.Screen
            name="OnboardingBirthYear"
            component={BirthYearStepScreen}
          />
          <Stack.Screen
            name="OnboardingNotifications"
            component={NotificationStepScreen}
          />
        </>
      )}
    </Stack.Navigator>
  );
}
