/** Only iOS has work to do here: Android's manifest turns backup off, and a browser has none. */
export const keepOutOfCloudBackup = async () => true;
