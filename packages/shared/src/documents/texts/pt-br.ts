import { toWords } from 'to-words/pt-BR';

function spellNumber(value: number): string {
  const words = toWords(value).toLowerCase();
  // to-words omits the conjunction in "mil e noventa e cinco" and "mil e duzentos".
  const needsConjunction = value % 1000 < 100 || value % 100 === 0;
  return needsConjunction ? words.replace('mil ', 'mil e ') : words;
}

export const PT_BR_TEXTS = {
  formatPeriod: (dayCount: number): string =>
    `${dayCount} (${spellNumber(dayCount)}) ${dayCount === 1 ? 'dia' : 'dias'}`,
  formatValidity: (date: string): string => `válida até ${date}`,
  formatRevision: (revision: number): string => `Revisão ${revision}`,
  formatStation: (name: string, stationNumber: number): string => `${name} nº ${stationNumber}`,
  order: 'Ordem de serviço',
  orderAbbreviation: 'OS',
  provisionalNumber: 'Número provisório',
  page: 'Página',
  countUnit: 'un.',
  fileNames: {
    certificate: 'Certificado',
    proof: 'Relatório',
    notice: 'Aviso',
    activityReport: 'Monitoramento',
  },
  fields: {
    clientName: 'Cliente',
    clientDocument: 'CPF/CNPJ',
    address: 'Endereço do imóvel',
    executionDate: 'Data de execução',
    startedAt: 'Início',
    finishedAt: 'Término',
    serviceNames: 'Serviços',
    teamNames: 'Equipe',
    nextCleaningDate: 'Próxima limpeza',
    clientInstructions: 'Orientações',
    technicianNotes: 'Observações do técnico',
    warrantyDays: 'Prazo de assistência técnica',
    warrantyEndDate: 'Válido até',
    productName: 'Produto',
    activeIngredient: 'Princípio ativo',
    chemicalGroup: 'Grupo químico',
    concentration: 'Concentração',
    appliedConcentration: 'Concentração de uso',
    registrationNumber: 'Registro',
    antidote: 'Antídoto',
    quantity: 'Quantidade',
    dilution: 'Diluição',
    batch: 'Lote',
    batchExpiry: 'Validade',
    area: 'Área',
    equipmentCount: 'Qtd.',
    location: 'Local',
    value: 'Leitura',
    signerName: 'Assinado por',
  },
  issuer: {
    name: 'Nome fantasia',
    legalName: 'Razão social',
    taxId: 'CNPJ',
    address: 'Endereço da empresa',
    phone: 'Telefone',
    license: 'Licença sanitária',
    licenseExpiryDate: 'Validade da licença sanitária',
    environmentalLicense: 'Licença ambiental',
    environmentalLicenseExpiryDate: 'Validade da licença ambiental',
    poisonCenterPhone: 'Centro de Informação Toxicológica',
    techManagerName: 'Responsável técnico',
    techManagerRegistry: 'Registro no conselho',
    representativeName: 'Representante da empresa',
    repSignaturePath: 'Assinatura do representante',
    techSignaturePath: 'Assinatura do responsável técnico',
    logoPath: 'Logotipo',
    timeZone: 'Fuso horário',
    documentLocale: 'Idioma do documento',
  },
  sections: {
    pests: 'Pragas-alvo',
    products: 'Produtos aplicados',
    disinfectants: 'Desinfetantes',
    noProducts: 'Nenhum produto foi aplicado nesta visita.',
    equipment: 'Equipamentos',
    tanks: 'Reservatórios',
    photos: 'Registro fotográfico',
    revisions: 'Histórico de revisões',
  },
  certificate: {
    title: 'Comprovante de Execução de Serviço',
    cleaningTitle: 'Certificado de Limpeza e Higienização',
    pestControlSubtitle: 'Certificado de controle de vetores e pragas urbanas',
    cleaningSubtitle: 'Certificamos a execução dos serviços descritos abaixo',
    mixedSubtitle: 'Certificado de controle de pragas urbanas e de limpeza e higienização',
    citation: 'Emitido conforme o art. 19 da RDC 622/2022 da Anvisa.',
  },
  proof: {
    // "Comprovante" is reserved for the certificate, whose title article 19 prescribes.
    title: 'Relatório de Visita',
    subtitle: 'Registro completo da ordem de serviço',
    photo: 'Foto',
    missingPhoto: 'Foto ainda não recebida',
    formatMissingPhotos: (missingCount: number, photoCount: number): string =>
      `Fotos ainda não recebidas: ${missingCount} de ${photoCount}. Gere este relatório novamente após a sincronização.`,
  },
  notice: {
    title: 'AVISO',
    pestControlHeadline: 'Este local passou por desinfestação',
    cleaningHeadline: 'Este local passou por higienização',
    applicationDate: 'Data da aplicação',
    products: 'Produto e grupo químico',
    changedFields: 'Corrigido',
    citation: 'Afixado conforme o art. 20 da RDC 622/2022 da Anvisa.',
  },
  poisoning: 'Em caso de intoxicação',
  verification: {
    code: 'Código de verificação',
    hint: 'Confira a autenticidade pelo QR code ou em',
  },
  coverMessage: {
    formatText: (documentName: string, date: string, companyName: string): string =>
      `Olá! Segue o ${documentName} do serviço realizado em ${date} por ${companyName}.`,
    verificationHint: 'Confira a autenticidade em',
  },
  changes: {
    previousValue: 'de',
    newValue: 'para',
    blank: 'em branco',
    issuerUpdateReason: 'Atualização dos dados da empresa.',
    previousImage: 'imagem anterior',
    newImage: 'nova imagem',
  },
  activity: {
    title: 'Relatório de Monitoramento',
    subtitle: 'Atividade de pragas por ponto de monitoramento',
    period: 'Período',
    chart: 'Pontos com atividade por visita',
    heatMap: 'Mapa de atividade',
    station: 'Ponto',
    visits: 'Visitas',
    inspectedCount: 'Pontos lidos',
    activeCount: 'Com atividade',
    levels: { none: 'Sem atividade', low: 'Baixa', high: 'Alta', unknown: 'Sem leitura' },
    formatCountHint: (highCount: number): string =>
      `Números indicam capturas; a partir de ${highCount}, a atividade é alta.`,
  },
};

export type DocumentTexts = typeof PT_BR_TEXTS;
