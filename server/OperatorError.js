/** Something the operator has to put right. It is printed as one message, with no stack. */
export class OperatorError extends Error {}
