import Database from "lucide-react-native/icons/database";
import type { ReactElement } from "react";

import { IconTile, type IconTileProps } from "components/ui/Icon";
import type { Connection } from "services/connections/connection";

interface ConnectionTileProps extends Pick<IconTileProps, "size"> {
  connection: Connection;
}

export const ConnectionTile = ({ connection, size }: ConnectionTileProps): ReactElement => (
  <IconTile icon={Database} tone={connection.color} size={size} />
);
