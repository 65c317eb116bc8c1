import type en from '../en/agenda';

export default {
  title: 'Agenda',
  greetings: {
    morning: 'Bom dia, {{name}}',
    afternoon: 'Boa tarde, {{name}}',
    evening: 'Boa noite, {{name}}',
  },
  pickDay: 'Escolher o dia',
  previousWeek: 'Semana anterior',
  nextWeek: 'Próxima semana',
  progress: 'Concluídas: {{completedCount}} de {{totalCount}}',
  filterByTechnician: 'Filtrar por técnico',
  ownOrders: 'Suas ordens de serviço',
  overdueOrders: 'Atrasadas de dias anteriores',
  emptyTitle: 'Nenhuma OS para este dia',
  attention_one: '{{count}} OS precisa de atenção',
  attention_other: '{{count}} OS precisam de atenção',
  overview: {
    title: 'Resumo do dia',
    week: 'Ordens na semana',
    team: 'Em campo',
    current: 'Agora: {{client}}',
    next: 'Próxima: {{time}}, {{client}}',
    done: 'Nenhuma visita pendente',
    totals: {
      scheduled: 'Agendadas',
      in_progress: 'Em andamento',
      completed: 'Concluídas',
      cancelled: 'Canceladas',
    },
  },
  board: {
    title: 'Quadro semanal',
    thisWeek: 'Esta semana',
    hint: 'Arraste um cartão para reagendar ou trocar o técnico. Clique em um espaço livre para agendar.',
    compactHint: 'Toque em um número para ver as ordens, ou em um dia livre para agendar.',
    cell: '{{name}}, {{date}}',
    scheduleCell: 'Agendar para {{name}} em {{date}}',
  },
} satisfies typeof en;
