export const ROOT_CHANNEL_ID = 0;
export const PING_INTERVAL_MS = 5000;
