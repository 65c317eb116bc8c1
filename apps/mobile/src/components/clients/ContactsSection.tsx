import { type ReactElement, useState } from 'react';

import type { Client, ClientContact } from '@suindara/shared/schemas/client';

import { useRowWriter } from '../../hooks/useRowWriter';
import { useTranslation } from '../../hooks/useTranslation';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { ContactSheet } from './ContactSheet';
import { EditableSection } from './EditableSection';
import { RowMenu } from './RowMenu';
import { useContactActions } from './useContactActions';

export function ContactsSection({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation('clients');
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  return (
    <>
      <EditableSection
        title={t('contacts.title')}
        addLabel={t('contacts.add')}
        emptyHint={t('contacts.emptyHint')}
        onAdd={() => setEditedIndex(client.contacts.length)}
      >
        {client.contacts.map((contact, index) => (
          <ContactRow
            key={index}
            client={client}
            contact={contact}
            onEdit={() => setEditedIndex(index)}
          />
        ))}
      </EditableSection>
      {editedIndex !== null && (
        <ContactSheet
          client={client}
          contactIndex={editedIndex}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

interface ContactRowProps {
  client: Client;
  contact: ClientContact;
  onEdit: () => void;
}

function ContactRow({ client, contact, onEdit }: ContactRowProps): ReactElement {
  const { t } = useTranslation('clients');
  const { saveRow } = useRowWriter('clients');
  const contactActions = useContactActions(contact);
  const { name, jobTitle, phone, email } = contact;
  return (
    <ListRow
      title={name}
      description={[jobTitle, phone, email].filter(Boolean).join(' · ') || null}
      leading={<Avatar name={name} />}
      actions={
        <RowMenu
          name={name}
          leadingItems={contactActions}
          deletePrompt={{ message: t('contacts.deleteMessage') }}
          onEdit={onEdit}
          onDelete={() =>
            saveRow(client.id, { contacts: client.contacts.filter((item) => item !== contact) })
          }
        />
      }
    />
  );
}
