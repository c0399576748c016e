import { summarize } from '../../../core/progress';
import { t } from '../../utils/i18n';
import { Ring } from '../ui/Ring';

export function ProgressDial({ build, size }) {
  const { percent, finished } = summarize(build.tasks);
  return (
    <Ring
      percent={percent}
      size={size}
      tone={finished ? 'good' : 'accent'}
      label={t('project.progressOf', { character: build.project.character })}
    />
  );
}
