import { useState } from 'react';

const DEFAULT_ROOT_PX = 16;

// The browser's font size setting stands for the phone's.
export function useTextScale() {
  const [scale] = useState(
    () => parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_PX,
  );
  return scale;
}
