export const AssigneeField = () => null;
