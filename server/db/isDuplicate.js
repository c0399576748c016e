/** Whether a statement failed because another row already holds a unique value. */
export const isDuplicate = ({ code }) => ['SQLITE_CONSTRAINT_UNIQUE', '23505'].includes(code);
