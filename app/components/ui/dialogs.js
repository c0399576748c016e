import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { t } from '../../utils/i18n';
import { Button } from './Button';
import { Icon } from './Icon';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { View } from './View';

const useDialogs = create(() => ({ dialogs: [] }));
let opened = 0;

/** Opens `<Component {...props} onClose />`, a Sheet, above everything. */
export function openDialog(Component, props) {
  const key = String((opened += 1));
  const close = () =>
    useDialogs.setState(({ dialogs }) => ({ dialogs: dialogs.filter((d) => d.key !== key) }));
  const dialog = <Component key={key} {...props} onClose={close} />;
  Keyboard.dismiss();
  // A double tap must not stack the same dialog twice.
  useDialogs.setState(({ dialogs }) =>
    dialogs.at(-1)?.type === Component ? {} : { dialogs: [...dialogs, dialog] }
  );
}

export const DialogHost = () => useDialogs((state) => state.dialogs);

function Question({ title, text, yes, no = t('common.cancel'), danger, onAnswer, onClose }) {
  const answer = (agreed) => () => {
    onClose();
    onAnswer(agreed);
  };
  const buttons = (
    <>
      <Button kind={danger ? 'danger' : 'primary'} title={yes} onPress={answer(true)} />
      <Button kind="outline" title={no} onPress={answer(false)} />
    </>
  );
  return (
    <Sheet title={title} onClose={answer(false)} footer={buttons}>
      <Text tone="quiet">{text}</Text>
    </Sheet>
  );
}

/** `await ask({ title, text, yes, no?, danger? })` is true when the user agrees. */
export const ask = (question) =>
  new Promise((onAnswer) => openDialog(Question, { ...question, onAnswer }));

function Menu({ title, items, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.filter(Boolean).map(({ selected, onPress, ...row }) => (
          <MenuRow
            key={row.title}
            {...row}
            label={selected ? t('common.current', { title: row.title }) : row.title}
            end={selected ? <Icon name="check" tone="accent-ink" /> : null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** `items` are `{ title, icon, onPress, detail?, danger?, selected? }`; false ones are left out. */
export const showMenu = (title, items) => openDialog(Menu, { title, items });
