import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { copyText } from '../../device/share';
import { useMeeting } from '../../hooks/useMeeting';
import { useStash } from '../../hooks/useStash';
import { profileQuery } from '../../store/people';
import { moment } from '../../utils/format';
import { t } from '../../utils/i18n';
import { MeetingControl } from '../People/MeetingControl';
import { MetNote } from '../People/MetNote';
import { openMeeting } from '../People/MetRow';
import { PersonName } from '../People/PersonRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toasts';
import { View } from '../ui/View';

function ResultCard({ title, top, onClose, children }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Card role="status" aria-label={t('scan.result')} className="gap-3">
      <View className="flex-row items-start gap-1">
        {top}
        <IconButton kind="plain" icon="x" label={t('scan.dismiss')} onPress={onClose} />
      </View>
      {children}
    </Card>
  );
}

function Message({ kind, text, onClose }) {
  const title = t(`scan.${kind}.title`);
  const top = (
    <View className="flex-1 gap-1">
      <Text variant="heading">{title}</Text>
      <Text variant="small" tone="quiet">
        {t(`scan.${kind}.text`)}
      </Text>
    </View>
  );
  const copy = () => copyText(text).then(() => showToast(t('scan.copied')));
  return (
    <ResultCard title={title} top={top} onClose={onClose}>
      {Boolean(text) && (
        <>
          <Text variant="small" numberOfLines={3} className="rounded-control bg-chip px-3 py-2">
            {text}
          </Text>
          <Button small kind="outline" icon="copy" title={t('scan.copy')} onPress={copy} />
        </>
      )}
    </ResultCard>
  );
}

function detailOf({ person, metAt }, isNew, stalled) {
  if (!person) return t(stalled ? 'scan.kept.later' : 'scan.kept.soon');
  const { username } = person;
  return t(isNew ? 'scan.metNow' : 'scan.metBefore', { username, time: moment(metAt) });
}

function Meeting({ met, isNew, onClose }) {
  const { state, stalled } = useMeeting(met);
  // The queue does the fetching.
  const bio = useQuery({ ...profileQuery({ shareSlug: met.shareSlug }), enabled: false }).data?.bio;
  if (state === 'gone') return <Message kind="gone" onClose={onClose} />;
  const title = met.person?.displayName ?? t('scan.kept.title');
  const top = (
    <Tap className="flex-1 flex-row items-center gap-3" onPress={() => openMeeting(met)}>
      <PersonName
        large
        size={56}
        person={met.person}
        title={title}
        detail={detailOf(met, isNew, stalled)}
      />
    </Tap>
  );
  return (
    <ResultCard title={title} top={top} onClose={onClose}>
      {Boolean(met.person && bio) && (
        <Text variant="small" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {bio}
        </Text>
      )}
      <MeetingControl met={met} />
      <MetNote met={met} numberOfLines={2} />
    </ResultCard>
  );
}

export function ScanResult({ result: { kind, text, id, isNew }, onClose }) {
  const met = useStash((stash) => id && stash.get('met', id));
  if (kind !== 'person') return <Message kind={kind} text={text} onClose={onClose} />;
  return met && <Meeting met={met} isNew={isNew} onClose={onClose} />;
}
