import type { ReactElement } from "react";
import { View } from "react-native";

import type { Tone } from "config/theme";
import type { SessionState } from "services/sessions/Session";

const STATE_TONES: Record<SessionState, Tone> = {
  disconnected: "gray",
  connecting: "amber",
  connected: "green",
  error: "red",
};

export const StatusDot = ({ state }: { state: SessionState }): ReactElement => (
  <View className={`size-2 rounded-full bg-${STATE_TONES[state]}-solid`} />
);
