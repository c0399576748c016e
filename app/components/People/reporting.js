import { REPORT_REASONS } from '../../../core/friends/reports.js';
import { peopleApi } from '../../store/people';
import { t } from '../../utils/i18n';
import { showMenu } from '../ui/dialogs';
import { showToast } from '../ui/toasts';

const send = (report) =>
  peopleApi.report(report).then(
    () => showToast(t('people.report.sent')),
    (error) => showToast(error.message, { title: t('common.retry'), onPress: () => send(report) })
  );

/** Asks what is wrong with a `comment` or a `profile`, and tells the operator. */
export const startReport = (kind, subjectId) =>
  showMenu(
    t(`people.report.${kind}`),
    REPORT_REASONS.map((reason) => ({
      title: t(`people.report.reasons.${reason}`),
      onPress: () => send({ kind, subjectId, reason }),
    }))
  );
