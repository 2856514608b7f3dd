import { useAppNavigation } from "hooks/useAppNavigation";

/** Returns a function that shows the Terminal tab, from any screen of the session. */
export const useOpenTerminal = (): (() => void) => {
  const navigation = useAppNavigation();
  return () => navigation.popTo("Home", { screen: "Terminal" });
};
