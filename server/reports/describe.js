import { inspect } from 'node:util';

const handle = (username) => (username ? `@${username}` : 'deleted user');

// Quoted and escaped, so that nothing a user typed can drive the operator's terminal.
const quote = (text) => inspect(text, { breakLength: Infinity });

const describe = ({ createdAt, kind, subjectId, reason, reporter, author, excerpt }) =>
  `${createdAt}  ${reason}  ${kind} ${subjectId}\n` +
  `  by ${handle(author)}, reported by ${handle(reporter)}\n` +
  `  ${quote(excerpt)}`;

export const describeReports = (reports) => reports.map(describe).join('\n\n') || 'No reports.';
