import type en from '../en/stations';

export default {
  title: 'Pontos',
  station: 'Ponto {{number}}',
  progress: 'Pontos lidos',
  noAccess: 'Sem acesso',
  notRead: 'Sem leitura',
  count: 'Contagem',
  reading: 'Leitura',
  edit: 'Editar o ponto {{number}}',
  enterReading: 'Informar leitura',
  summary: '{{progress}} pontos lidos, {{activeCount}} com atividade',
  number: 'Número',
  numberInUse: 'O ponto {{number}} já existe neste endereço',
  unread_one: '{{count}} ponto ficou sem leitura',
  unread_other: '{{count}} pontos ficaram sem leitura',
  markRest: {
    action: 'Marcar os demais…',
    noActivity: 'Sem atividade',
    group_one: '{{name}}: {{count}} ponto',
    group_other: '{{name}}: {{count}} pontos',
  },
  add: {
    hint: 'Porta-iscas e armadilhas ficam neste endereço para as próximas visitas.',
    action: 'Adicionar pontos',
    count: 'Quantos',
    firstNumber: 'Primeiro número',
  },
  retire: {
    action: 'Desativar ponto',
    confirm: 'Desativar',
    title: 'Desativar o ponto {{number}}?',
    message: 'Ele não aparece nas próximas visitas. As leituras já feitas são mantidas.',
  },
} satisfies typeof en;
