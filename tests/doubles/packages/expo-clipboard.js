globalThis.copied ??= { text: '' };

export const { copied } = globalThis;

export const getStringAsync = async () => copied.text;

export async function setStringAsync(text) {
  copied.text = text;
  return true;
}
