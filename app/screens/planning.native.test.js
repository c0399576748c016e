import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createStash } from '../data/stash/createStash';
import { storage } from '../device/storage';
import { stash } from '../store/stash';
import { renderApp } from '../testing/renderApp';

const button = (name) => screen.findByRole('button', { name });
const taskNamed = (title) => stash.list('task').find((task) => task.title === title);

async function pickDay(user, label, date) {
  await user.press(await button(label));
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByProps({ display: 'inline' }).props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  act(() => picker.onValueChange({}, date));
  if (Platform.OS === 'ios') await user.press(await button('Done'));
}

test('a guest plans a costume, and it is all in storage for the next launch', async () => {
  const user = await renderApp();
  await user.press(await button('Continue as guest'));
  await user.press(await button('Create your first project'));
  await user.paste(screen.getByLabelText('Character name'), 'Moon Archer');
  await user.paste(screen.getByLabelText('Budget'), '12.345');
  await user.press(await button('Save'));
  expect(await screen.findByRole('alert')).toHaveTextContent(/decimals/);

  await user.paste(screen.getByLabelText('Budget'), '100');
  await pickDay(user, 'Deadline', new Date(2099, 1, 14));
  await user.press(await button('Save'));
  await user.press(await button('Open'));

  for (const line of ['Wig $60', 'Boots $50', 'Contacts $22', 'Sew the cape']) {
    const bar = await screen.findByLabelText('Add a task');
    fireEvent.changeText(bar, line);
    fireEvent(bar, 'submitEditing');
  }
  await user.press(await screen.findByRole('checkbox', { name: 'Boots' }));
  expect(screen.getByRole('progressbar', { name: 'Progress of Moon Archer' })).toHaveTextContent(
    '25%'
  );

  await user.press(await button(/^Status of Wig/));
  await user.press(await button('Ordered'));
  expect(await screen.findByText('$10 over budget')).toBeOnTheScreen();

  const cape = getByGestureTestId(`swipe-${taskNamed('Sew the cape').id}`);
  act(() => fireGestureHandler(cape, [{ translationX: -20 }, { translationX: -100 }]));
  expect(await button('Status of Sew the cape: In Progress')).toBeOnTheScreen();

  await user.press(await button(/^Contacts/));
  await user.paste(await screen.findByLabelText('Cost'), '19,15');
  await user.press(await button('Close'));
  await user.press(await button('Keep editing'));
  await user.press(await button('Save'));
  await waitFor(() => expect(taskNamed('Contacts').cost).toBe('19.15'));

  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await user.press(await button('Back'));
  await user.press(await button(/Shopping list/));
  await user.press(await button('Share list'));
  expect(share).toHaveBeenCalledWith({
    message: 'Moon Archer:\n[ ] Contacts - $19.15\n\nTotal: $19.15',
  });

  const nextLaunch = createStash({ storage });
  await nextLaunch.open();
  expect(nextLaunch.list('project')).toMatchObject([{ budget: '100.00', deadline: '2099-02-14' }]);
  expect(nextLaunch.list('task')).toEqual(expect.arrayContaining(stash.list('task')));
  expect(nextLaunch.list('task')).toHaveLength(4);
});
