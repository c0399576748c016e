import { v4 } from 'uuid';

// `crypto.randomUUID` is missing on a page served over plain HTTP, as on a home network.
export const newId = () => v4();
