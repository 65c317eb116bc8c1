import type en from '../en/navigation';

export default {
  mainNavigation: 'Navegação principal',
  search: 'Buscar',
  searchShortcut: 'Ctrl K',
  titles: {
    Agenda: 'Agenda',
    Orders: 'Ordens',
    Clients: 'Clientes',
    More: 'Mais',
    WeekBoard: 'Quadro semanal',
    FollowUp: 'Acompanhamento',
    ServiceCatalog: 'Serviços',
    PestCatalog: 'Pragas',
    ProductCatalog: 'Produtos',
    EquipmentCatalog: 'Tipos de equipamento',
    CompanySettings: 'Dados da empresa',
    Team: 'Equipe',
    Subscription: 'Assinatura',
    Export: 'Exportar',
    SyncStatus: 'Sincronização',
    Account: 'Conta',
    Privacy: 'Privacidade',
  },
  descriptions: {
    WeekBoard: 'Quem vai aonde, dia a dia',
    FollowUp: 'Atrasos, garantias e limpezas a vencer',
    ServiceCatalog: 'O que você oferece, com as orientações',
    PestCatalog: 'Pragas-alvo e prazos de garantia',
    ProductCatalog: 'Dados do rótulo que saem no certificado',
    EquipmentCatalog: 'Porta-iscas, armadilhas e reservatórios',
    CompanySettings: 'Licenças, responsável técnico, assinaturas',
    Team: 'Pessoas, funções e convites',
    Export: 'Arquivos CSV de um período',
    Account: 'Nome, idioma, tema e sessão',
    Privacy: 'O que guardamos e quem pode ver',
  },
  groups: {
    planning: 'Planejamento',
    company: 'Empresa',
    catalogs: 'Catálogos',
  },
  notFound: {
    title: 'Página não encontrada',
    hint: 'O link pode estar incompleto ou desatualizado.',
  },
  insecureAddress: {
    title: 'Este endereço não é seguro',
    hint: 'O navegador só deixa o Suindara trabalhar sem internet em um endereço que comece com https://. Peça esse endereço a quem cuida do servidor.',
  },
  crash: {
    title: 'Não foi possível exibir esta tela',
    hint: 'Tudo o que você salvou continua neste aparelho.',
  },
  update: {
    screenTitle: 'Atualização',
    title: 'Atualize o Suindara para sincronizar',
    storeHint:
      'Instale a nova versão pela loja de aplicativos. Enquanto isso, pode continuar trabalhando: as alterações ficam neste aparelho e são enviadas após a atualização.',
    browserHint:
      'Recarregue a página para receber a nova versão. As alterações ficam neste aparelho e são enviadas após a atualização.',
    reload: 'Recarregar',
    upToDate: 'O Suindara está atualizado',
  },
} satisfies typeof en;
