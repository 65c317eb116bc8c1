import { useLocale } from '@suindara/mobile/src/hooks/useLocale';

// Separate from the app's translations, which ship in the release bundles.
const ENGLISH_TEXTS = {
  developmentOnly: 'Development build only',
  demoAccounts: 'Demo accounts',
  inbox: 'Inbox',
  inboxHint: 'Every message that the server sends',
  storeSimulator: 'Store simulator',
  setStatus: 'Set the status for the whole company',
  statuses: { trial: 'Trial', active: 'Active', expired: 'Expired' },
  storeBehavior: 'Store behavior',
  behaviors: { normal: 'Normal', failing: 'Failing', slow: 'Slow' },
};

const PORTUGUESE_TEXTS: typeof ENGLISH_TEXTS = {
  developmentOnly: 'Somente na versão de desenvolvimento',
  demoAccounts: 'Contas de demonstração',
  inbox: 'Caixa de entrada',
  inboxHint: 'Todas as mensagens que o servidor envia',
  storeSimulator: 'Simulador da loja',
  setStatus: 'Definir a situação da empresa inteira',
  statuses: { trial: 'Em teste', active: 'Ativa', expired: 'Vencida' },
  storeBehavior: 'Comportamento da loja',
  behaviors: { normal: 'Normal', failing: 'Com falha', slow: 'Lenta' },
};

export function useDevTexts(): typeof ENGLISH_TEXTS {
  return useLocale() === 'en' ? ENGLISH_TEXTS : PORTUGUESE_TEXTS;
}
