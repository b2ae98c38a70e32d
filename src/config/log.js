export const MAX_LOG_ENTRIES = 200;
export const MAX_LOG_MESSAGE_LENGTH = 300;
