export const openPicked = ({ name, blob }) => ({
  name,
  size: blob.size,
  readBytes: async (from, length) => new Uint8Array(await blob.slice(from, from + length).arrayBuffer()),
});

export const releasePicked = ({ uri }) => URL.revokeObjectURL(uri);

// A page cannot change the rider's own file, so it needs no copy.
export const copyToCache = async (files) => files;
