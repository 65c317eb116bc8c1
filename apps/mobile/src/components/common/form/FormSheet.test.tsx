import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { updateAccountSchema } from '@suindara/shared/schemas/account';

import { useAppForm } from '../../../hooks/useAppForm';
import { FeedbackProvider } from '../../../providers/FeedbackProvider';
import { FeedbackHost } from '../FeedbackHost';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

const NameForm = jest.fn(function NameForm({ schema = updateAccountSchema, onSubmit, onClose }) {
  const form = useAppForm({ schema, defaultValues: { name: '' }, onSubmit });
  return (
    <FormSheet form={form} title="Edit name" onClose={onClose}>
      <TextField name="name" label="Name" />
    </FormSheet>
  );
});

function Providers({ children }) {
  return (
    <SafeAreaProvider initialSafeAreaInsets={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <FeedbackProvider>
        <FeedbackHost>{children}</FeedbackHost>
      </FeedbackProvider>
    </SafeAreaProvider>
  );
}

async function renderFilledForm({ text = ' Ana ', onSubmit = jest.fn(), onClose = jest.fn() }) {
  render(<NameForm onSubmit={onSubmit} onClose={onClose} />, { wrapper: Providers });
  const nameField = await screen.findByLabelText('Name');
  await act(async () => fireEvent.changeText(nameField, text));
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

beforeEach(() => jest.useFakeTimers());

it('shows the error beside a blank field and does not submit', async () => {
  const onSubmit = jest.fn();
  await renderFilledForm({ text: '  ', onSubmit });

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('This field is required');
  expect(onSubmit).not.toHaveBeenCalled();
});

it('renders the component that owns the form once, through mounting and typing', async () => {
  NameForm.mockClear();
  await renderFilledForm({});

  expect(NameForm).toHaveBeenCalledTimes(1);
});

it('validates with the schema of the latest render', async () => {
  await renderFilledForm({});
  const schema = updateAccountSchema.refine(() => false, { path: ['name'], error: 'Name in use' });
  screen.rerender(<NameForm schema={schema} />);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Name in use');
});

it('submits the parsed values once while a save is pending', async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  await renderFilledForm({ onSubmit });

  await pressButton('Save');
  await pressButton('Save');

  expect(onSubmit.mock.calls).toEqual([[{ name: 'Ana' }]]);
});

it('shows a slow save as busy, and then closes without offering to discard it', async () => {
  const onClose = jest.fn();
  await renderFilledForm({ onSubmit: jest.fn(() => new Promise(() => {})), onClose });

  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Save' })).not.toBeBusy();
  await act(() => jest.runOnlyPendingTimersAsync());
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();

  await pressButton('Close');
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

it('shows the error of a save that fails after the form was closed', async () => {
  let rejectSave;
  await renderFilledForm({
    onSubmit: jest.fn(() => new Promise((_resolve, reject) => (rejectSave = reject))),
  });
  await pressButton('Save');
  screen.rerender(<></>);

  await act(async () => rejectSave({ code: 'storage_full' }));

  expect(await screen.findByText(/this device is out of space/)).toBeOnTheScreen();
});

it('keeps the typed text after a failed save, and clears the error on retry', async () => {
  const onSubmit = jest.fn().mockRejectedValueOnce({ code: 'storage_full' });
  await renderFilledForm({ onSubmit });

  await pressButton('Save');
  expect(screen.getByText(/this device is out of space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');

  await pressButton('Save');
  expect(screen.queryByText(/this device is out of space/)).toBeNull();
  expect(onSubmit).toHaveBeenCalledTimes(2);
});

it('closes on the hardware back button only after the user discards the input', async () => {
  const onClose = jest.fn();
  await renderFilledForm({ onClose });
  const pressHardwareBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  pressHardwareBack();
  await pressButton('Keep editing');
  await act(() => jest.runOnlyPendingTimersAsync());
  expect(onClose).not.toHaveBeenCalled();

  pressHardwareBack();
  await pressButton('Discard');
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});
