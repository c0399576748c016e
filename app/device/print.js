import { printAsync } from 'expo-print';

/** Opens the system's print dialog, which can also save a PDF. `paper` is in points. */
export async function printPage(html, { width, height }) {
  try {
    await printAsync({ html, width, height });
  } catch (error) {
    const closedTheDialog = error.code === 'ERR_PRINT_INCOMPLETE';
    if (!closedTheDialog) throw error;
  }
}
