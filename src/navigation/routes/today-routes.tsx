import { Stack } from "@/navigation/stack";
import { RouteScreen } from "@/screens/route/route-screen";
import { SearchScreen } from "@/screens/search/search-screen";

export type TodayParamList = {
  Route: { buildsOnOpen?: boolean };
  Search: undefined;
};

export const todayRoutes = (
  <Stack.Group>
    <Stack.Screen name="Route" component={RouteScreen} />
    <Stack.Screen name="Search" component={SearchScreen} />
  </Stack.Group>
);
