import type en from '../en/sync';

export default {
  title: 'Sincronização',
  syncNow: 'Sincronizar agora',
  lastSync: 'Última vez: {{time}}',
  neverSynced: 'Ainda não sincronizou',
  pendingCount_one: '{{count}} pendente',
  pendingCount_other: '{{count, number}} pendentes',
  historyCount: '{{loadedCount, number}} de {{totalCount, number}}',
  phases: {
    failed_one: '{{count}} alteração precisa de atenção',
    failed_other: '{{count, number}} alterações precisam de atenção',
    offline: 'Sem conexão',
    paused: 'Sincronização pausada',
    superseded_one: '{{count}} edição sua foi substituída',
    superseded_other: '{{count, number}} edições suas foram substituídas',
    sending: 'Enviando',
    downloading: 'Baixando o histórico',
    synced: 'Tudo sincronizado',
  },
  hints: {
    failed:
      'Os itens em vermelho não foram aceitos. Eles ficam aqui até você tentar de novo ou descartar, e não travam o restante.',
    offline:
      'Pode continuar trabalhando. Tudo fica salvo neste aparelho e é enviado quando a conexão voltar.',
    paused: 'O que você salvou fica neste aparelho, e a sincronização volta sozinha.',
    superseded:
      'Alguém alterou o mesmo registro depois de você. Confira e, se precisar, edite de novo.',
    sending: 'Suas alterações estão a caminho do servidor.',
    downloading: 'As ordens atuais já podem ser usadas. As mais antigas ainda estão chegando.',
    synced: 'Não há nada pendente neste aparelho. Cada alteração é enviada assim que você salva.',
  },
  banners: {
    sessionExpired: 'Sessão encerrada. Entre para sincronizar',
    appOutdated: 'Atualize o Suindara para sincronizar',
    readOnly: 'Somente leitura: sem assinatura ativa',
    trialEnding_one: 'Último dia do teste grátis',
    trialEnding_other: 'O teste grátis termina em {{count}} dias',
    clockWrong: 'O relógio deste aparelho está errado',
    storage_full: 'Este aparelho está sem espaço',
    storage_unreadable: 'Não foi possível ler parte dos dados',
    storage_too_new: 'Estes dados exigem um aplicativo mais novo',
  },
  clockAdvice:
    'Por enquanto, o Suindara usa a hora do servidor. Ative a data e a hora automáticas nos ajustes do aparelho.',
  readOnlyHelp: {
    title: 'A empresa está em somente leitura',
    message:
      'O teste ou a assinatura terminou. Você ainda pode consultar ordens e compartilhar documentos. A edição volta para todos assim que um administrador assinar.',
  },
  storage: {
    openFailed: 'Não foi possível abrir seus dados',
    advice: {
      storage_full:
        'Não é possível salvar mais nada. Apague vídeos ou aplicativos que você não usa, mas não desinstale o Suindara nem limpe os dados dele.',
      storage_unreadable:
        'Alguns registros podem não aparecer. O servidor continua com tudo o que foi sincronizado.',
      storage_too_new: 'Atualize o Suindara ou, no navegador, recarregue a página.',
    },
    redownload: 'Baixar de novo',
    redownloadTitle: 'Baixar os dados da empresa de novo?',
    redownloadMessage:
      'A cópia deste aparelho é trocada pela do servidor, o que exige internet. As alterações não enviadas são mantidas.',
  },
  firstSync: {
    title: 'Preparando tudo',
    hint: 'Baixando os dados da empresa. Depois disso, o Suindara funciona sem internet.',
  },
  states: {
    pending: 'Aguardando envio',
    deferred: 'Em espera',
    superseded: 'Substituída',
    rejected: 'Recusada',
    failed: 'Falha no envio',
  },
  changes: {
    orderScheduled: 'Agendamento da OS',
    orderStarted: 'Serviço iniciado',
    orderNotes: 'Anotações do serviço',
    orderFinished: 'Serviço concluído',
    orderCancelled: 'OS cancelada',
    serviceOrders: 'Ordem de serviço',
    companies: 'Dados da empresa',
    members: 'Pessoa da equipe',
    serviceTypes: 'Serviço do catálogo',
    pests: 'Praga do catálogo',
    products: 'Produto do catálogo',
    equipmentTypes: 'Tipo de equipamento',
    clients: 'Cliente',
    clientSites: 'Endereço do cliente',
    monitoringStations: 'Ponto de monitoramento',
    servicePlans: 'Plano recorrente',
    heldWork: 'Trabalho de campo em revisão',
    orderPests: 'Praga-alvo',
    productApplications: 'Produto aplicado',
    equipmentInstalls: 'Leitura de equipamento',
    photos: 'Foto',
    signatures: 'Assinatura do cliente',
    visitAttempts: 'Visita não realizada',
    orderCorrections: 'Correção de documento',
    photoFile: 'Arquivo da foto',
    signatureFile: 'Imagem da assinatura',
    logoFile: 'Logotipo da empresa',
  },
  deletion: 'Exclusão: {{change}}',
  openOrder: 'Abrir OS',
  held: 'Seu trabalho foi guardado para o escritório revisar.',
  discard: {
    title: 'Descartar “{{change}}”?',
    message: 'Isto existe apenas neste aparelho e será perdido de vez.',
    heldMessage: 'Isto sai deste aparelho. O escritório continua com a cópia dele.',
  },
} satisfies typeof en;
