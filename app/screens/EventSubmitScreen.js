import { useMutation } from '@tanstack/react-query';
import { writeCoordinates } from '../../core/events/coordinates';
import { eventForm } from '../../core/events/schemas';
import { submitEvent } from '../actions/events';
import { AccountNeeded } from '../components/Account/AccountNeeded';
import { Bound } from '../components/ui/Bound';
import { Button } from '../components/ui/Button';
import { DateField } from '../components/ui/DateField';
import { Notice } from '../components/ui/Notice';
import { SheetScreen } from '../components/ui/Sheet';
import { FormText } from '../components/ui/TextField';
import { usePosition } from '../hooks/usePosition';
import { useRecordForm } from '../hooks/useRecordForm';
import { useToday } from '../hooks/useToday';
import { useSession } from '../store/session';
import { t } from '../utils/i18n';

const BLANK = {
  name: '',
  startDate: null,
  endDate: null,
  venue: '',
  city: '',
  country: '',
  description: '',
  coordinates: '',
};

function SubmitSheet({ navigation }) {
  const today = useToday();
  const { form, submit, leave } = useRecordForm(BLANK, () => eventForm(today));
  const { problem, isFinding, find } = usePosition();
  const { mutate, isPending, error } = useMutation({ mutationFn: submitEvent });
  const show = ({ id }) => leave(() => navigation.replace('EventDetail', { eventId: id }));
  const field = (name) => ({ control: form.control, name, label: t(`events.field.${name}`) });

  async function fillPosition() {
    const position = await find();
    if (!position) return;
    const edited = { shouldDirty: true, shouldValidate: true };
    form.setValue('coordinates', writeCoordinates(position), edited);
  }

  // A date field takes no focus, so its error can be scrolled out of sight.
  const { startDate, endDate } = form.formState.errors;
  const listedId = error?.body?.eventId;
  const seeListed = listedId && {
    title: t('events.submit.seeListed'),
    onPress: () => navigation.replace('EventDetail', { eventId: listedId }),
  };
  const footer = (
    <>
      {error && (
        <Notice tone="danger" icon="alert-circle" text={error.message} action={seeListed} />
      )}
      {Boolean(startDate ?? endDate) && <Notice tone="warn" text={t('events.submit.checkDays')} />}
      <Button
        title={t('events.submit.send')}
        busy={isPending}
        onPress={submit((details) => mutate(details, { onSuccess: show }))}
      />
    </>
  );
  return (
    <SheetScreen title={t('events.submit.title')} footer={footer}>
      <FormText {...field('name')} hint={t('events.submit.public')} autoCapitalize="words" />
      <Bound as={DateField} {...field('startDate')} />
      <Bound as={DateField} {...field('endDate')} hint={t('events.submit.oneDay')} />
      <FormText {...field('venue')} autoCapitalize="words" />
      <FormText {...field('city')} autoCapitalize="words" />
      <FormText {...field('country')} autoCapitalize="words" />
      <FormText {...field('description')} multiline />
      <FormText
        {...field('coordinates')}
        hint={t('events.submit.coordinates')}
        autoCorrect={false}
      />
      <Button
        small
        kind="outline"
        icon="navigation"
        title={t('events.submit.usePosition')}
        busy={isFinding}
        onPress={fillPosition}
      />
      {problem && <Notice tone="warn" text={t(`events.submit.${problem}`)} />}
    </SheetScreen>
  );
}

export function EventSubmitScreen({ navigation }) {
  const isSignedIn = useSession((session) => session.status === 'account');
  if (isSignedIn) return <SubmitSheet navigation={navigation} />;
  return (
    <SheetScreen title={t('events.submit.title')}>
      <AccountNeeded text={t('events.submit.guest')} />
    </SheetScreen>
  );
}
