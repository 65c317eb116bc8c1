import { screen } from '@testing-library/react-native';

import { seedVisit } from './seed-visit';
import { fillFields, pressControl, selectOption, startPhone, submitSheet } from './test-phone';
import { syncPhone } from './visit-steps';

jest.useFakeTimers();

test('offline scheduling syncs without erasing the start that was recorded meanwhile', async () => {
  const { server, officeApi, pullRows } = await seedVisit();
  const [{ id: orderId }] = (await pullRows()).serviceOrders;
  const phone = await startPhone(server, 'admin@example.com');
  await screen.findByText('Padaria Central');
  await phone.setOnline(false);

  await pressControl('New order');
  await selectOption('Client', /Padaria Central/);
  await fillFields({ 'Start time': '1400' });
  await pressControl('Desratização', 'checkbox');
  await submitSheet();
  await screen.findByText(/Order T-1/);

  await pressControl('More', 'tab');
  await pressControl(/Week board/);
  await pressControl('Actions for order 1');
  await pressControl('Reschedule or reassign', 'menuitem');
  await fillFields({ 'Start time': '1100' });
  await submitSheet();

  const payload = { startedAt: new Date().toISOString() };
  await officeApi.sync.pushOperations([
    { id: 'start', table: 'serviceOrders', rowId: orderId, op: 'upsert', payload },
  ]);
  await syncPhone(phone);

  await screen.findByLabelText('Actions for order 2');
  const orders = (await pullRows()).serviceOrders.sort((left, right) => left.number - right.number);
  expect(orders).toMatchObject([
    { scheduledTime: '11:00', status: 'in_progress' },
    { scheduledTime: '14:00', status: 'scheduled', address: 'Rua A, 10' },
  ]);
});
