// No page may open the browser's settings.
export const openSystemSettings = async () => false;
