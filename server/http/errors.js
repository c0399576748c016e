import { defineMessages } from '../../core/messages.js';
import { Refusal } from '../Refusal.js';

const say = defineMessages('http', {
  not_found: 'There is nothing at this address.',
  too_large: 'This is too large to send.',
  unsupported_type: 'The server cannot read this kind of content.',
  malformed: 'The server could not read this request.',
  server_full: 'The server has run out of space, so this was not saved. Try again later.',
  database_unavailable: 'The server cannot reach its database. Try again in a moment.',
  server_error: 'Something went wrong on the server. Try again in a moment.',
});

const refusal = (status, code, cause) => new Refusal(status, code, say(code), { cause });

const CODE_BY_STATUS = { 404: 'not_found', 413: 'too_large', 415: 'unsupported_type' };
// PostgreSQL: 53100 is a full disk; classes 08, 40, 53, 57 are connection, deadlock, limits, shutdown.
const DISK_FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/;
const DATABASE_AWAY_CODE =
  /^(E(CONN|HOST|NET|PIPE|TIMEDOUT|NOTFOUND|AI_)|SQLITE_(BUSY|IOERR)|08|40|53|57)/;
// pg gives these no code.
const DATABASE_AWAY_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout)|not queryable/;

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return refusal(error.statusCode, CODE_BY_STATUS[error.statusCode] ?? 'malformed');
  }
  if (DISK_FULL.test(error.code)) return refusal(507, 'server_full', error);
  if (DATABASE_AWAY_CODE.test(error.code) || DATABASE_AWAY_MESSAGE.test(error.message)) {
    return refusal(503, 'database_unavailable', error);
  }
  return refusal(500, 'server_error', error);
}

/** Answers every failure as `{code, message}`. */
export function answerError(error, request, reply) {
  const { status, code, message, details, headers, cause } = toRefusal(error);
  if (status >= 500) request.log.error({ req: request, err: cause ?? error }, code);
  const body = JSON.stringify({ ...details, code, message });
  return reply.code(status).headers(headers).type('application/json; charset=utf-8').send(body);
}

export const answerNotFound = (request, reply) =>
  answerError(refusal(404, 'not_found'), request, reply);
