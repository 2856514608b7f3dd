import moment from "moment";

/** Returns the local time of day of `epochMs`, as in "14:32:08". */
export const formatClockTime = (epochMs: number): string => moment(epochMs).format("HH:mm:ss");
