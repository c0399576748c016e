export const transferRoutes = [
  { name: 'Import', path: 'import' },
  { name: 'Backup', path: 'backup' },
];
