import { BackupScreen } from '../../screens/BackupScreen';
import { ImportScreen } from '../../screens/ImportScreen';

export const transferRoutes = [
  { name: 'Import', path: 'import', screen: () => ImportScreen },
  { name: 'Backup', path: 'backup', screen: () => BackupScreen },
];
