import type en from '../en/account';

export default {
  title: 'Conta',
  menu: 'Menu da conta',
  name: 'Seu nome',
  nameHint: 'Aparece para a equipe e nos próximos documentos.',
  editName: 'Editar nome',
  preferences: 'Neste aparelho',
  language: 'Idioma',
  theme: 'Tema',
  themes: {
    system: 'Automático',
    light: 'Claro',
    dark: 'Escuro',
  },
  version: 'Suindara {{version}}',
  signOut: 'Sair',
  signOutWarning: {
    title: 'Sair e perder o que não foi enviado?',
    message_zero:
      'Este aparelho pode ter alterações que nunca foram enviadas. Ao sair, elas são apagadas de vez.',
    message_one:
      '{{count}} alteração existe apenas neste aparelho. Ao sair, ela é apagada de vez. Para mantê-la, sincronize antes.',
    message_other:
      '{{count, number}} alterações existem apenas neste aparelho. Ao sair, elas são apagadas de vez. Para mantê-las, sincronize antes.',
    confirm: 'Apagar e sair',
  },
  deletion: {
    title: 'Excluir conta',
    erasedTitle: 'Seus dados pessoais são apagados',
    erased: 'Seu e-mail e seu nome saem do servidor, e sua sessão termina em todos os aparelhos.',
    keptTitle: 'Os documentos emitidos ficam',
    kept: 'As ordens de serviço e os certificados são da empresa e mantêm os nomes impressos neles.',
    unsentWork_one: '{{count}} alteração deste aparelho não foi enviada e seria perdida.',
    unsentWork_other:
      '{{count, number}} alterações deste aparelho não foram enviadas e seriam perdidas.',
    lastAdminTitle: 'Só você administra a empresa',
    lastAdmin: 'Transfira a administração a alguém ou exclua a empresa junto com a sua conta.',
    handOver: 'Transferir a administração',
    handOverHint: 'Dê a função de administrador a outra pessoa',
    export: 'Baixar a exportação completa',
    exportHint: 'Um arquivo ZIP com todos os registros, fotos e assinaturas',
    acknowledge: 'Excluir também {{name}}',
    acknowledgeHint:
      'Clientes, ordens e documentos são apagados para toda a equipe, e os certificados impressos não poderão mais ser verificados. Se houver assinatura, cancele-a na loja.',
    acknowledgeFirst: 'Transfira a administração ou marque a exclusão da empresa.',
    submit: 'Excluir minha conta',
    submitWithCompany: 'Excluir conta e empresa',
    confirmTitle: 'Excluir sua conta?',
    confirmCompanyTitle: 'Excluir {{name}} e a sua conta?',
    confirmMessage: 'A conta {{email}} é apagada na hora. Não é possível desfazer.',
    confirm: 'Excluir de vez',
    done: 'Sua conta foi excluída',
  },
  privacy: {
    user: {
      title: 'Sobre você',
      text: 'O servidor guarda seu e-mail, seu nome, sua função e suas sessões. Não existe senha.',
    },
    company: {
      title: 'Sobre o trabalho da empresa',
      text: 'Ele também guarda o que a equipe registra: clientes e seus contatos, endereços, ordens de serviço, produtos, fotos e assinaturas.',
    },
    device: {
      title: 'Neste aparelho',
      text: 'Uma cópia do que a sua função pode ver fica aqui, para o aplicativo funcionar sem internet. Ao sair, ela é apagada.',
    },
    access: {
      title: 'Quem pode ver',
      text: 'Administradores e atendentes veem todas as ordens; técnicos, só as próprias. Quem tem o QR code de um documento vê a empresa, o nome do cliente, a data, os serviços e a garantia.',
    },
    tracking: {
      title: 'Sem rastreamento',
      text: 'O Suindara não tem anúncios nem análise de uso e não lê a sua localização. A câmera e a galeria só abrem quando você pede.',
    },
    deletion: {
      title: 'Como excluir seus dados',
      text: 'Em Conta, “Excluir conta” apaga seus dados pessoais. Os documentos já emitidos ficam com a empresa.',
    },
  },
} satisfies typeof en;
