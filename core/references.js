import { TASK_ORDERS } from './planning/order.js';
import { REFERENCE_CATEGORIES } from './records/schemas.js';

const rank = ({ category }) => REFERENCE_CATEGORIES.indexOf(category);
const newestFirst = (a, b) => TASK_ORDERS.added(b, a);

/** One project's references, or everyone's without a `projectId`: by category, newest first. */
export const referencesFor = (references, projectId) =>
  references
    .filter((reference) => !projectId || reference.projectId === projectId)
    .sort((a, b) => rank(a) - rank(b) || newestFirst(a, b));

export const totalBytes = (pictures) => pictures.reduce((total, { bytes }) => total + bytes, 0);

/** An account's storage is counted by the server. A guest's is the size of their references. */
export const storageUsed = (user, references) => user?.storageUsedBytes ?? totalBytes(references);
