export const decodeFrame = () => ({ result: 'notReadout' });
