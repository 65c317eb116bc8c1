import type en from '../en/auth';

export default {
  tagline: 'Ordens de serviço e certificados para controle de pragas e limpeza',
  email: 'E-mail',
  emailHint: 'Sem senha: enviamos um código para você.',
  sendCode: 'Enviar código',
  codeSentTo: 'Enviamos um código de 6 dígitos para',
  code: 'Código',
  codeHint: 'Vale por 10 minutos. Confira também o spam.',
  signIn: 'Entrar',
  resendCode: 'Reenviar',
  codeResent: 'Um novo código está a caminho',
  changeEmail: 'Trocar e-mail',
  renewal: {
    title: 'Entre de novo',
    noticeTitle: 'Seu trabalho continua neste aparelho',
    notice:
      'Sua sessão terminou. Entre com o mesmo e-mail e tudo o que está pendente será enviado.',
  },
  setup: {
    title: 'Sua empresa',
    signedInAs: 'Você entrou como {{email}}',
    create: 'Criar uma empresa',
    trialHint: 'Você será o administrador, com {{count}} dias grátis.',
    createSubmit: 'Criar empresa',
    join: 'Entrar com código',
    joinHint: 'Use o convite que a sua empresa enviou.',
    joinSubmit: 'Entrar na empresa',
    memberName: 'Seu nome',
    companyName: 'Nome da empresa',
    taxId: 'CNPJ ou CPF',
    license: 'Número da licença',
    licenseHint: 'A licença sanitária, que sai nos certificados.',
    phone: 'Telefone',
    documentLocale: 'Idioma dos documentos',
    documentLocaleHint: 'Vale também para os serviços e pragas já cadastrados.',
    inviteCode: 'Código do convite',
    inviteCodeHint: 'São 6 letras e números, enviados pelo administrador.',
    removedTitle: 'Você não faz mais parte da empresa',
    removedMessage:
      'Os dados dela não estão mais disponíveis neste aparelho. Para voltar, peça um novo convite.',
  },
} satisfies typeof en;
