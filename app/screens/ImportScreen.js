import { useMemo, useState } from 'react';
import { ReadOnlyNotice } from '../components/Project/ReadOnlyNotice';
import { ImportPreview } from '../components/Transfer/ImportPreview';
import { ImportSource } from '../components/Transfer/ImportSource';
import { Header } from '../components/ui/Header';
import { Missing } from '../components/ui/Missing';
import { Screen } from '../components/ui/Screen';
import { Scroll } from '../components/ui/Scroll';
import { useImportSource } from '../hooks/useImportSource';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useReadOnlyReason } from '../hooks/useReadOnlyReason';
import { useStash } from '../hooks/useStash';
import { useToday } from '../hooks/useToday';
import { usualCurrency } from '../store/usualCurrency';
import { locale } from '../utils/format';
import { t } from '../utils/i18n';

export function ImportScreen({ route }) {
  const projectId = route.params?.projectId;
  const project = useStash((stash) => projectId && stash.get('project', projectId));
  const readOnlyReason = useReadOnlyReason(projectId);
  const [currency] = useState(() => project?.currency ?? usualCurrency());
  const today = useToday();
  const options = useMemo(() => ({ currency, locale, today }), [currency, today]);
  const input = useImportSource(options);
  const leave = useLeaveGuard(Boolean(input.source || input.typed.trim()));

  if ((projectId && !project) || readOnlyReason) {
    return (
      <Screen header={<Header title={t('transfer.import.title')} />}>
        <Scroll>{project ? <ReadOnlyNotice reason={readOnlyReason} /> : <Missing />}</Scroll>
      </Screen>
    );
  }
  if (!input.source) return <ImportSource input={input} project={project} currency={currency} />;
  return (
    <ImportPreview
      source={input.source}
      options={options}
      project={project}
      leave={leave}
      onStartAgain={input.startAgain}
    />
  );
}
