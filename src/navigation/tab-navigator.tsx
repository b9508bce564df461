import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { TripBar } from "@/components/mileage/trip-bar";
import { TimerBar } from "@/components/time/timer-bar";
import { BillingScreen } from "@/screens/billing/billing-screen";
import { ClientsScreen } from "@/screens/clients/clients-screen";
import { JobsScreen } from "@/screens/jobs/jobs-screen";
import { MoreScreen } from "@/screens/more/more-screen";
import { TodayScreen } from "@/screens/today/today-screen";

import { TabBar } from "./tab-bar";
import type { TabParamList } from "./types";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <TabBar {...props}>
          <TimerBar />
          <TripBar />
        </TabBar>
      )}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Jobs" component={JobsScreen} />
      <Tab.Screen name="Clients" component={ClientsScreen} />
      <Tab.Screen name="Billing" component={BillingScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
