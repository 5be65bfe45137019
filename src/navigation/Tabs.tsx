import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { GraphsScreen } from '@/screens/app/graphs/Graphs.screen';
import { MedicationsScreen } from '@/screens/app/medications/Medications.screen';
import { ReportScreen } from '@/screens/app/report/Report.screen';
import { TodayScreen } from '@/screens/app/today/Today.screen';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false, freezeOnBlur: true },
  screens: {
    Today: TodayScreen,
    Medications: MedicationsScreen,
    Graphs: GraphsScreen,
    Report: ReportScreen,
  },
});
