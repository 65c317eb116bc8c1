import type { Locale } from '@suindara/shared/schemas/company';

const PT_BR_TEXTS = {
  verified: 'Documento autêntico',
  verifiedHint: 'Compare os dados abaixo com os do documento.',
  company: 'Emitido por',
  currentRevision: 'Versão vigente',
  original: 'Original, sem revisões',
  revisionHint: 'Uma via sem esta indicação está desatualizada.',
  warranty: 'Garantia',
  warrantyActive: 'Em vigor até',
  warrantyEnded: 'Encerrada em',
  noWarranty: 'Sem garantia',
  overdue: 'vencida',
  unknownCode: {
    title: 'Documento não encontrado',
    paragraphs: [
      'A ordem de serviço pode ainda não ter sido sincronizada: um documento emitido sem internet aparece aqui quando o aparelho do técnico se conecta.',
      'Confira o código e tente novamente mais tarde. Se ele continuar sem aparecer, fale com a empresa que emitiu o documento.',
    ],
  },
  unavailable: {
    title: 'Consulta indisponível no momento',
    paragraphs: ['Isso não indica problema com o documento. Tente novamente em um minuto.'],
  },
};

export const VERIFICATION_TEXTS: Record<Locale, typeof PT_BR_TEXTS> = {
  'pt-BR': PT_BR_TEXTS,
  en: {
    verified: 'Authentic document',
    verifiedHint: 'Compare the details below with the document.',
    company: 'Issued by',
    currentRevision: 'Current version',
    original: 'Original, no revisions',
    revisionHint: 'A copy without this mark is out of date.',
    warranty: 'Warranty',
    warrantyActive: 'Active until',
    warrantyEnded: 'Ended on',
    noWarranty: 'No warranty',
    overdue: 'overdue',
    unknownCode: {
      title: 'Document not found',
      paragraphs: [
        'The service order may not have synced yet: a document issued offline appears here once the technician’s device connects.',
        'Check the code and try again later. If it still does not appear, contact the company that issued the document.',
      ],
    },
    unavailable: {
      title: 'Verification is unavailable right now',
      paragraphs: ['This says nothing about the document. Try again in a minute.'],
    },
  },
};
