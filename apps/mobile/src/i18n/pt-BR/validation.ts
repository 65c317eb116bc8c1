import type en from '../en/validation';

export default {
  required: 'Campo obrigatório',
  invalid: 'Confira este valor',
  number: 'Informe um número inteiro',
  selectAtLeast_one: 'Selecione pelo menos um',
  selectAtLeast_other: 'Selecione pelo menos {{count}}',
  tooManyItems: 'Use no máximo {{maximum}} itens',
  tooShort: 'Use pelo menos {{minimum}} caracteres',
  tooLong: 'Use no máximo {{maximum}} caracteres',
  tooSmall: 'Informe {{minimum}} ou mais',
  tooBig: 'Informe {{maximum}} ou menos',
  taxIdWarning: 'Este CPF ou CNPJ não parece válido. Confira os dígitos.',
  phoneWarning: 'Este número parece incompleto. Inclua o DDD.',
  formats: {
    email: 'Informe um e-mail como nome@empresa.com.br',
    date: 'Informe a data no formato DD/MM/AAAA',
    time: 'Informe a hora no formato HH:MM, como 14:30',
    batchExpiry: 'Informe a validade no formato MM/AAAA',
    positiveDecimal: 'Informe um número maior que 0',
    signInCode: 'Informe os 6 dígitos recebidos por e-mail',
    inviteCode: 'Informe as 6 letras e números do convite',
    timeZone: 'Selecione um fuso horário',
  },
} satisfies typeof en;
