import type en from '../en/follow-up';

export default {
  title: 'Acompanhamento',
  filter: 'Filtrar por tipo',
  kinds: {
    notPerformed: 'Não realizadas',
    overdue: 'Atrasadas',
    warrantyEnding: 'Garantias a vencer',
    cleaningDue: 'Limpezas a renovar',
  },
  dueDates: {
    notPerformed: 'Não realizada em {{date}}',
    overdue: 'Atrasada desde {{date}}',
    warrantyEnding: 'Garantia vence em {{date}}',
    cleaningDue: 'Limpeza prevista para {{date}}',
  },
  schedule: 'Agendar {{weekday}}, {{date}}, {{time}}',
  reschedule: 'Reagendar {{weekday}}, {{date}}, {{time}}',
  pickDate: 'Escolher data',
  whatsApp: 'WhatsApp',
  messages: {
    notPerformed:
      'Olá, {{client}}! Aqui é da {{company}}. Não conseguimos realizar a visita de {{date}} ({{services}}). Qual o melhor dia e horário para remarcar?',
    overdue:
      'Olá, {{client}}! Aqui é da {{company}}. A visita prevista para {{date}} ({{services}}) ficou pendente. Qual o melhor dia e horário para você?',
    warrantyEnding:
      'Olá, {{client}}! Aqui é da {{company}}. A garantia do seu serviço ({{services}}) vence em {{date}}. Vamos agendar a próxima visita?',
    cleaningDue:
      'Olá, {{client}}! Aqui é da {{company}}. A data prevista para renovar o seu serviço ({{services}}) é {{date}}. Vamos agendar?',
  },
  incompleteHistory:
    'As ordens antigas ainda estão sendo baixadas, e a lista pode estar incompleta.',
  empty: {
    title: 'Nada para acompanhar',
    hint: 'Ordens atrasadas, visitas não realizadas e garantias e limpezas que vencem em 30 dias aparecem aqui.',
  },
} satisfies typeof en;
