export const NotificationFeedbackType = { Success: 'success', Warning: 'warning', Error: 'error' };

export const vibrations = (globalThis.phoneVibrations ??= []);

export async function notificationAsync(type) {
  vibrations.push(type);
}
