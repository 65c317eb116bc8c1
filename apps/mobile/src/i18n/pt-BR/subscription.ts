import type en from '../en/subscription';

export default {
  title: 'Assinatura',
  statuses: {
    trial_one: 'Teste grátis: resta {{count}} dia',
    trial_other: 'Teste grátis: restam {{count}} dias',
    active: 'Ativa',
    expired: 'Vencida',
  },
  dates: {
    trial: 'Termina em {{date}}',
    active: 'Paga até {{date}}',
    expired: 'Terminou em {{date}}',
  },
  hints: {
    trial: 'Depois do teste, a empresa fica em somente leitura até você assinar. Nada é apagado.',
    active: 'Toda a equipe tem acesso completo. A renovação e o cancelamento são feitos na loja.',
    expired:
      'Todos ainda podem consultar, compartilhar e exportar. Assine para voltar a criar e editar.',
  },
  benefitsTitle: 'Uma assinatura inclui',
  benefits: {
    team: {
      title: 'A equipe inteira',
      text: 'Todos os administradores, atendentes e técnicos',
    },
    documents: {
      title: 'Todas as ordens e certificados',
      text: 'Com fotos, assinaturas e código de verificação',
    },
    devices: {
      title: 'Campo e escritório',
      text: 'Celulares e computadores, com ou sem internet',
    },
  },
  subscribe: 'Assinar',
  restore: 'Restaurar compra',
  activated: 'A assinatura está ativa para toda a equipe',
  notActivated: {
    purchase:
      'Ainda não há pagamento confirmado. Se você pagou, use “Restaurar compra” mais tarde.',
    restore: 'Nenhuma assinatura ativa foi encontrada',
  },
  checkFailed: 'Esta é a última situação conhecida',
} satisfies typeof en;
