globalThis.pathsKeptOutOfBackup ??= [];

export default {
  fs: { dirs: { DocumentDir: '/app data/Documents' } },
  ios: {
    async excludeFromBackupKey(path) {
      globalThis.pathsKeptOutOfBackup.push(path);
    },
  },
};
