import { type RouteProp, useNavigation, useRoute } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import type { AppRouteParams } from "config/routes";

export type AppNavigation = NativeStackNavigationProp<AppRouteParams>;

/** Not available inside a sheet, which renders outside its screen. Pass callbacks in instead. */
export const useAppNavigation = (): AppNavigation => useNavigation<AppNavigation>();

export const useRouteParams = <Name extends keyof AppRouteParams>(): AppRouteParams[Name] =>
  useRoute<RouteProp<AppRouteParams, Name>>().params as AppRouteParams[Name];
