globalThis.pathsKeptOutOfBackup ??= [];

export default {
  fs: { dirs: { DocumentDir: '/app data/Documents' } },
  ios: {
    async excludeFromBackupKey(path) {
      if (globalThis.refusesBackupKey) throw new Error('EUNSPECIFIED');
      globalThis.pathsKeptOutOfBackup.push(path);
    },
  },
};
