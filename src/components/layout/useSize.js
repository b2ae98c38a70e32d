import { useCallback, useState } from 'react';

/** `[size, onLayout]`. The size is null until it is known, and is kept while the view is hidden. */
export function useSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    if (width > 0)
      setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
  }, []);
  return [size, onLayout];
}
