import type en from '../en/export';

export default {
  title: 'Exportar',
  period: 'Período',
  periodHint: 'As OS concluídas entram pela data de execução; as demais, pela data agendada.',
  presets: {
    thisMonth: 'Este mês',
    lastMonth: 'Mês passado',
    last12Months: 'Últimos 12 meses',
    thisYear: 'Este ano',
    lastYear: 'Ano passado',
  },
  fromDate: 'Data inicial',
  toDate: 'Data final',
  invertedRange: 'Escolha a data inicial ou uma posterior',
  generate: 'Gerar arquivos CSV',
  generating: 'Gerando os arquivos',
  files: 'Arquivos',
  filesHint: 'CSV pronto para o Excel em português, com ponto e vírgula e vírgula decimal.',
  tables: {
    orders: { title: 'Ordens de serviço', description: 'Cliente, equipe, serviços e situação' },
    products: { title: 'Produtos aplicados', description: 'Quantidade, lote e validade' },
    equipment: { title: 'Equipamentos', description: 'Locais e leituras' },
  },
  fileNames: {
    orders: 'Ordens-de-servico',
    products: 'Produtos-aplicados',
    equipment: 'Equipamentos',
    archive: 'Exportacao',
  },
  fileName: '{{name}}-{{fromDate}}-a-{{toDate}}',
  partialFileName: '{{name}}-{{fromDate}}-a-{{toDate}}-parcial',
  rowCount_zero: 'Nenhuma linha',
  rowCount_one: '{{count}} linha',
  rowCount_other: '{{count, number}} linhas',
  share: { file: 'Compartilhar {{name}}', archive: 'Compartilhar tudo em ZIP' },
  download: { file: 'Baixar {{name}}', archive: 'Baixar tudo em ZIP' },
  noOrders: { title: 'Nenhuma OS neste período', hint: 'Escolha outras datas e gere de novo.' },
  partialHistory: {
    title: 'Nem todas as OS antigas chegaram a este aparelho',
    message:
      'Arquivos gerados agora podem sair incompletos. Mantenha a conexão até o fim do download.',
  },
  partialFiles: {
    title: 'Estes arquivos podem estar incompletos',
    message: 'Eles foram gerados antes de todas as OS antigas chegarem a este aparelho.',
    regenerate: 'Gerar de novo',
  },
} satisfies typeof en;
