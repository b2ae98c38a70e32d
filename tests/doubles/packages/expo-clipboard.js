globalThis.copied ??= { text: '' };

export const { copied } = globalThis;

export const getStringAsync = async () => copied.text;
