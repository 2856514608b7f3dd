import { useNavigation, useRoute } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import type { AppRouteParams } from "config/routes";

export type AppNavigation = NativeStackNavigationProp<AppRouteParams>;

/** Not available inside a sheet, which renders outside its screen. Pass callbacks in instead. */
export const useAppNavigation = (): AppNavigation => useNavigation<AppNavigation>();

/** Returns the parameters of the enclosing screen, which must be the route `name`. */
export const useRouteParams = <Name extends keyof AppRouteParams>(
  name: Name,
): AppRouteParams[Name] => {
  const route = useRoute();
  if (route.name !== name) {
    throw new Error(`route.name is ${route.name}, expected ${name}`);
  }
  return route.params as AppRouteParams[Name];
};
