import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { bloodPressureRoutes } from '@/screens/app/bloodPressure/routes';
import { healthRoutes } from '@/screens/app/health/routes';
import { mealRoutes } from '@/screens/app/meals/routes';
import { medicationRoutes } from '@/screens/app/medications/routes';
import { ProfileScreen } from '@/screens/app/profile/Profile.screen';
import { reportRoutes } from '@/screens/app/report/routes';
import { DeleteAccountScreen } from '@/screens/app/settings/DeleteAccount.screen';
import { settingsRoutes } from '@/screens/app/settings/routes';
import { ProfileSetupScreen } from '@/screens/onboarding/ProfileSetup.screen';
import { RestoreScreen } from '@/screens/onboarding/Restore.screen';
import { WelcomeScreen } from '@/screens/onboarding/Welcome.screen';
import { Tabs } from './Tabs';
import { createStageHook } from './useAppStage';

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Welcome: { if: createStageHook('signedOut'), screen: WelcomeScreen },
    Restore: { if: createStageHook('restoring'), screen: RestoreScreen },
    ProfileSetup: { if: createStageHook('profileSetup'), screen: ProfileSetupScreen },
  },
  groups: {
    Ready: {
      if: createStageHook('ready'),
      screens: {
        Tabs,
        Profile: ProfileScreen,
        ...bloodPressureRoutes,
        ...healthRoutes,
        ...mealRoutes,
        ...medicationRoutes,
        ...reportRoutes,
        ...settingsRoutes,
      },
    },
    SignedIn: {
      if: createStageHook('profileSetup', 'ready'),
      screens: { DeleteAccount: DeleteAccountScreen },
    },
  },
});
