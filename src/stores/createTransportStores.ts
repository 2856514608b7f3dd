import { type TransportOpener, createTransportOpener } from "services/transport/openTransport";
import type { AppContext } from "stores/appContext";

export interface TransportStores {
  openTransport: TransportOpener;
}

export const createTransportStores = ({ adapters }: AppContext): TransportStores => ({
  openTransport: createTransportOpener(adapters),
});
