import { sheetFileName, writeSheet } from '../../core/sheets/writeSheet';
import { showToast } from '../components/ui/toasts';
import { shareFile } from '../device/share';
import { stash } from '../store/stash';
import { locale } from '../utils/format';
import { t } from '../utils/i18n';

const byAge = (one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt);

async function exportCsv(project) {
  try {
    const tasks = [...stash.tasksOf(project.id)].sort(byAge);
    const csv = writeSheet(tasks, { currency: project.currency, locale });
    const bytes = new TextEncoder().encode(csv);
    await shareFile({ name: sheetFileName(project.character), bytes, mimeType: 'text/csv' });
  } catch {
    showToast(t('transfer.exportFailed'));
  }
}

/** Gives `(project) => …`, which hands the project's tasks to the share sheet as a CSV file. */
export const useCsvExport = () => exportCsv;
