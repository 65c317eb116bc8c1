import type { Locale } from '../../schemas/company';
import { getDocumentLanguage } from '../texts/document-texts';

const PT_BR_TEXTS = {
  headers: {
    ...getDocumentLanguage('pt-BR').texts.fields,
    orderNumber: 'OS',
    date: 'Data',
    status: 'Situação',
    technicianName: 'Técnico',
    assistantNames: 'Auxiliares',
    scheduledDate: 'Data agendada',
    scheduledTime: 'Horário agendado',
    pestNames: 'Pragas-alvo',
    officeNotes: 'Observações do escritório',
    cancellationReason: 'Motivo do cancelamento',
    documentCode: 'Código de verificação',
    revision: 'Revisão',
    unit: 'Unidade',
    equipmentName: 'Equipamento',
    stationNumber: 'Ponto',
    valueLabel: 'Tipo de leitura',
  },
  statuses: {
    scheduled: 'Agendada',
    in_progress: 'Em andamento',
    completed: 'Concluída',
    cancelled: 'Cancelada',
  },
};

export type ExportTexts = typeof PT_BR_TEXTS;

const EN_TEXTS: ExportTexts = {
  headers: {
    ...getDocumentLanguage('en').texts.fields,
    orderNumber: 'Order',
    date: 'Date',
    status: 'Status',
    technicianName: 'Technician',
    assistantNames: 'Assistants',
    scheduledDate: 'Scheduled date',
    scheduledTime: 'Scheduled time',
    pestNames: 'Target pests',
    officeNotes: 'Office notes',
    cancellationReason: 'Cancellation reason',
    documentCode: 'Verification code',
    revision: 'Revision',
    unit: 'Unit',
    equipmentName: 'Equipment',
    stationNumber: 'Station',
    valueLabel: 'Reading type',
  },
  statuses: {
    scheduled: 'Scheduled',
    in_progress: 'In progress',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
};

export const EXPORT_TEXTS: Record<Locale, ExportTexts> = { 'pt-BR': PT_BR_TEXTS, en: EN_TEXTS };
