import { moment } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { BackupFigures } from './BackupFigures';

/** What a chosen backup would change, before it does. */
export function RestoreSheet({ offer, onRestore, onClose }) {
  const { plan, createdAt, cautions } = offer;
  const countOf = (kind) => plan.edits.filter((edit) => edit.kind === kind).length;
  const [projects, tasks] = [countOf('project'), countOf('task')];
  const others = plan.edits.length - projects - tasks;
  const isNeeded = plan.edits.length > 0;
  return (
    <Sheet
      title={t('transfer.restore.title', { when: moment(createdAt) })}
      onClose={onClose}
      footer={
        <Button
          title={t(isNeeded ? 'transfer.restore.yes' : 'common.done')}
          onPress={isNeeded ? onRestore : onClose}
        />
      }>
      <Text tone="quiet">
        {t(isNeeded ? 'transfer.restore.brings' : 'transfer.restore.nothing')}
      </Text>
      {isNeeded && (
        <BackupFigures projects={projects} tasks={tasks} pictures={plan.pictures.size} />
      )}
      {others > 0 && <Text tone="quiet">{t('transfer.restore.others', { count: others })}</Text>}
      {isNeeded && plan.kept > 0 && (
        <Text tone="quiet">{t('transfer.restore.kept', { count: plan.kept })}</Text>
      )}
      {isNeeded && cautions.map((text) => <Notice key={text} tone="warn" text={text} />)}
    </Sheet>
  );
}
