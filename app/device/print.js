import { printAsync } from 'expo-print';

const POINTS_PER_MM = 72 / 25.4;
const inPoints = (millimetres) => Math.round(millimetres * POINTS_PER_MM);

/** Opens the system's print dialog, which can also save a PDF. The size is in millimetres. */
export async function printPage(html, { width, height }) {
  try {
    await printAsync({ html, width: inPoints(width), height: inPoints(height) });
  } catch (error) {
    const closedTheDialog = error.code === 'ERR_PRINT_INCOMPLETE';
    if (!closedTheDialog) throw error;
  }
}
