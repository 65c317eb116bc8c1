import type en from '../en/company';

export default {
  title: 'Dados da empresa',
  sections: {
    identity: { title: 'Empresa', description: 'Sai no cabeçalho de todos os documentos.' },
    licenses: {
      title: 'Licenças',
      description: 'Você recebe um aviso 30 dias antes do vencimento.',
    },
    techManager: { title: 'Responsável técnico', description: 'Assina todos os certificados.' },
    representative: {
      title: 'Representante da empresa',
      description: 'Assina em nome da empresa.',
    },
    documents: {
      title: 'Documentos',
      description: 'As mudanças valem para as próximas OS concluídas.',
    },
  },
  fields: {
    name: 'Nome fantasia',
    legalName: 'Razão social',
    taxId: 'CNPJ ou CPF',
    phone: 'Telefone',
    address: 'Endereço',
    license: 'Licença sanitária',
    licenseExpiryDate: 'Validade da licença sanitária',
    environmentalLicense: 'Licença ambiental',
    environmentalLicenseExpiryDate: 'Validade da licença ambiental',
    techManagerName: 'Nome do responsável técnico',
    techManagerRegistry: 'Registro no conselho',
    techSignaturePath: 'Assinatura do responsável técnico',
    representativeName: 'Nome do representante',
    repSignaturePath: 'Assinatura do representante',
    poisonCenterPhone: 'Telefone do centro de informação toxicológica',
    logoPath: 'Logotipo',
    documentLocale: 'Idioma dos documentos',
    timeZone: 'Fuso horário',
  },
  hints: {
    techManagerRegistry: 'Conselho e número. Ex.: CRBio 054321/01-D',
    poisonCenterPhone: 'Disque-Intoxicação: 0800 722 6001',
    timeZone: 'Define as datas e os horários da agenda e dos documentos.',
    regulated: 'Exigência da RDC 622/2022',
    blocksCertificate: 'Sem este item, o certificado não pode ser emitido.',
  },
  timeZones: {
    'America/Noronha': 'Fernando de Noronha (UTC−2)',
    'America/Sao_Paulo': 'Brasília (UTC−3)',
    'America/Manaus': 'Amazonas (UTC−4)',
    'America/Rio_Branco': 'Acre (UTC−5)',
  },
  images: {
    sign: 'Assinar',
    chooseLogo: 'Escolher imagem',
    replace: 'Substituir',
    actionLabel: '{{action}}: {{field}}',
    unavailable: 'Esta imagem ainda não chegou a este aparelho.',
    removeTitle: 'Remover “{{field}}”?',
    removeSignatureMessage:
      'Novos certificados só serão emitidos após uma nova assinatura. Os documentos já emitidos não mudam.',
    removeLogoMessage: 'Os novos documentos sairão sem logotipo. Os já emitidos não mudam.',
  },
  licenseExpiry: {
    licenseExpiryDate: 'A licença sanitária',
    environmentalLicenseExpiryDate: 'A licença ambiental',
    expiring_zero: '{{license}} vence hoje.',
    expiring_one: '{{license}} vence amanhã.',
    expiring_other: '{{license}} vence em {{count}} dias ({{date}}).',
    expired: '{{license}} venceu em {{date}}.',
    update: 'Atualizar licença',
  },
  setup: {
    title: 'Prepare seu primeiro certificado',
    progress: '{{doneCount}} de {{stepCount}} passos',
    hide: 'Ocultar primeiros passos',
    hidden: 'Primeiros passos ocultados',
    skip: 'Pular',
    steps: {
      companyData: {
        title: 'Complete os dados da empresa',
        description: 'Razão social, endereço e licenças',
      },
      signatures: {
        title: 'Colete as assinaturas',
        description: 'O certificado precisa das duas',
      },
      product: { title: 'Cadastre o primeiro produto', description: 'Com os dados do rótulo' },
      invite: { title: 'Convide sua equipe', description: 'Técnicos e atendentes' },
      order: { title: 'Agende a primeira OS', description: 'Cliente, data e técnico' },
    },
  },
} satisfies typeof en;
