import type { StaticParamList } from '@react-navigation/native';
import type { RootStack } from './RootStack';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
