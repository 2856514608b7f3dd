import Timer from "lucide-react-native/icons/timer";
import { type ReactElement, useEffect } from "react";

import { useKeyBrowser } from "components/screens/KeyBrowserScreen/hooks/useKeyBrowser";
import { Badge } from "components/ui/Badge";
import type { ByteString } from "helpers/bytes";
import { formatDuration } from "helpers/format";
import { useClock } from "hooks/useClock";

const EXPIRING_SOON_MS = 60_000;

interface TtlBadgeProps {
  name: ByteString;
  expiresAt: number;
}

/** Counts down. At zero it asks the server once a second, since a client may have renewed the key. */
export const TtlBadge = ({ name, expiresAt }: TtlBadgeProps): ReactElement => {
  const recheckKey = useKeyBrowser((state) => state.recheckKey);
  const now = useClock();
  const remainingMs = expiresAt - now;
  const overdueSecond = remainingMs <= 0 ? Math.floor(now / 1000) : undefined;

  useEffect(() => {
    if (overdueSecond !== undefined) {
      recheckKey(name);
    }
  }, [overdueSecond, name, recheckKey]);

  return (
    <Badge
      icon={Timer}
      tone={remainingMs <= EXPIRING_SOON_MS ? "amber" : "gray"}
      label={formatDuration(remainingMs)}
    />
  );
};
