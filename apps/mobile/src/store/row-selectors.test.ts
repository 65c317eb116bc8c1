import { describe, expect, it } from 'vitest';

import { createMemoryTestServer, createTestTeam } from '../../test/device/test-team';
import { addProduct, createClient, deleteRow, upsertRow } from '../../test/device/user-actions';
import { clientSearch, selectRows } from './row-selectors';

const { admin, clientId, orderId } = await createTestTeam(createMemoryTestServer());
for (const name of ['Loja 10', 'Ótica Sul', 'loja 2', 'Água Viva']) await createClient(admin, name);
await deleteRow(admin, 'clients', await createClient(admin, 'Apagado'));
await upsertRow(
  admin,
  'clients',
  { document: '11.222.333/0001-81', phone: '(11) 98765-4321' },
  clientId,
);

const listClients = () => selectRows(admin.store.getState(), 'clients');

describe('selectRows', () => {
  it('sorts live rows by name, ignoring case and accents, with numbers by value', () => {
    const expectedNames = ['Água Viva', 'loja 2', 'Loja 10', 'Ótica Sul', 'Padaria Central'];

    expect(listClients().map(({ name }) => name)).toEqual(expectedNames);
  });

  it('keeps its result while other tables change', async () => {
    const expectedClients = listClients();

    await addProduct(admin, orderId);

    expect(listClients()).toBe(expectedClients);
  });

  it('follows a rename, an addition and a deletion, apart from the rows of another store', async () => {
    const { admin: otherAdmin, clientId: renamedId } =
      await createTestTeam(createMemoryTestServer());
    const listNames = () =>
      selectRows(otherAdmin.store.getState(), 'clients').map(({ name }) => name);
    const deletedId = await createClient(otherAdmin, 'Bar Azul');
    await createClient(otherAdmin, 'Hotel Sol');
    const expectedClients = listClients();
    expect(listNames()).toEqual(['Bar Azul', 'Hotel Sol', 'Padaria Central']);

    await upsertRow(otherAdmin, 'clients', { name: 'Café Central' }, renamedId);
    await createClient(otherAdmin, 'Escola Nova');
    await deleteRow(otherAdmin, 'clients', deletedId);

    expect(listNames()).toEqual(['Café Central', 'Escola Nova', 'Hotel Sol']);
    expect(listClients()).toBe(expectedClients);
  });
});

describe('clientSearch', () => {
  it.each(['central PADARIA', '11222333000181', '11.222.333', '11987654321', '(11) 98765-4321'])(
    'finds the client by %s',
    (query) =>
      expect(clientSearch.filterItems(listClients(), query)).toMatchObject([{ id: clientId }]),
  );
});
