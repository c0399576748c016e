import { useMemo } from 'react';
import { ownRecords, pictureKeysIn } from '../../core/backup/contents';
import { BackupFigures } from '../components/Transfer/BackupFigures';
import { BackupProgress } from '../components/Transfer/BackupProgress';
import { RestoreSheet } from '../components/Transfer/RestoreSheet';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Header } from '../components/ui/Header';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { Scroll } from '../components/ui/Scroll';
import { Text } from '../components/ui/Text';
import { useBackup } from '../hooks/useBackup';
import { useStash } from '../hooks/useStash';
import { stash } from '../store/stash';
import { t } from '../utils/i18n';

const ICONS = { good: 'check-circle', warn: 'alert-triangle', danger: 'alert-circle' };

function Holdings() {
  const task = useStash(() => stash.list('task'));
  const project = useStash(() => stash.list('project'));
  const reference = useStash(() => stash.list('reference'));
  const counts = useMemo(() => {
    const own = ownRecords({ task, project, reference }, stash.ownerId());
    return {
      projects: own.project.length,
      tasks: own.task.length,
      pictures: pictureKeysIn(own).length,
    };
  }, [task, project, reference]);
  return <BackupFigures {...counts} />;
}

function Offer({ name, children }) {
  return (
    <Card className="gap-3">
      <Text role="heading" aria-level={2} variant="heading">
        {t(`transfer.backup.${name}.title`)}
      </Text>
      <Text tone="quiet">{t(`transfer.backup.${name}.text`)}</Text>
      {children}
    </Card>
  );
}

export function BackupScreen() {
  const backup = useBackup();
  const { work, outcome, offer } = backup;
  return (
    <Screen header={<Header title={t('transfer.backup.title')} />}>
      <Scroll className="gap-3">
        {outcome.map(({ tone, text }) => (
          <Notice key={text} tone={tone} icon={ICONS[tone]} text={text} />
        ))}
        {work ? (
          <BackupProgress work={work} onStop={backup.stop} />
        ) : (
          <>
            <Offer name="save">
              <Holdings />
              <Button
                icon="download"
                title={t('transfer.backup.save.action')}
                onPress={backup.save}
              />
            </Offer>
            <Offer name="restore">
              <Button
                kind="outline"
                icon="upload"
                title={t('transfer.backup.restore.action')}
                onPress={backup.choose}
              />
            </Offer>
          </>
        )}
      </Scroll>
      {offer && <RestoreSheet offer={offer} onRestore={backup.restore} onClose={backup.decline} />}
    </Screen>
  );
}
