interface DemoClient {
  name: string;
  document: string;
  phone: string;
  email?: string;
  address: string;
  accessNotes?: string;
  /** The person who signs for a business; a residential client signs in person. */
  contact?: { name: string; jobTitle: string };
}

// Names, streets, tax ids and phone numbers are invented.
const CLIENTS = {
  bakery: {
    name: 'Padaria Trigo Dourado',
    document: '99.410.128/0001-90',
    phone: '(19) 95550-0110',
    email: 'contato@trigodourado.example',
    address: 'Rua das Acácias, 412 – Cambuí, Campinas/SP',
    accessNotes: 'Entrar pela porta lateral. A produção para às 14h.',
    contact: { name: 'Antônio Figueira', jobTitle: 'Proprietário' },
  },
  foodFactory: {
    name: 'Alimentos Serra Azul',
    document: '99.447.181/0001-66',
    phone: '(19) 95550-0111',
    email: 'contato@serraazul.example',
    address: 'Av. dos Ipês, 1500 – Centro, Campinas/SP',
    contact: { name: 'Renata Yamamoto', jobTitle: 'Coordenadora de qualidade' },
  },
  restaurant: {
    name: 'Restaurante Fogão de Minas',
    document: '99.484.234/0001-19',
    phone: '(19) 95550-0112',
    email: 'contato@fogaodeminas.example',
    address: 'Rua dos Jequitibás, 88 – Taquaral, Campinas/SP',
    accessNotes: 'Atender antes das 10h30 ou depois das 15h.',
    contact: { name: 'Geraldo Resende', jobTitle: 'Gerente' },
  },
  supermarket: {
    name: 'Supermercado Boa Safra',
    document: '99.521.287/0001-62',
    phone: '(19) 95550-0113',
    email: 'contato@boasafra.example',
    address: 'Av. das Paineiras, 2310 – Jardim Aurélia, Campinas/SP',
    accessNotes: 'Descarga pela doca 2.',
    contact: { name: 'Cláudia Moreira', jobTitle: 'Gerente de loja' },
  },
  condominium: {
    name: 'Condomínio Residencial Jardim das Oliveiras – Torres A, B e C',
    document: '99.558.340/0001-08',
    phone: '(19) 95550-0114',
    email: 'contato@jardimdasoliveiras.example',
    address: 'Rua das Oliveiras, 950 – Mansões Santo Antônio, Campinas/SP',
    accessNotes: 'Identificar-se na portaria. A chave do barrilete fica com o zelador.',
    contact: { name: 'Sérgio Bittencourt', jobTitle: 'Síndico' },
  },
  school: {
    name: 'Escola Infantil Pé de Amora',
    document: '99.595.393/0001-90',
    phone: '(19) 95550-0115',
    email: 'contato@pedeamora.example',
    address: 'Rua do Sabiá, 215 – Barão Geraldo, Campinas/SP',
    accessNotes: 'Aplicar somente fora do horário de aula.',
    contact: { name: 'Luciana Prates', jobTitle: 'Diretora' },
  },
  hotel: {
    name: 'Hotel Mirante das Andorinhas',
    document: '99.632.446/0001-04',
    phone: '(19) 95550-0116',
    email: 'contato@mirante.example',
    address: 'Av. das Andorinhas, 740 – Centro, Campinas/SP',
    accessNotes: 'Estacionar no subsolo e usar o elevador de serviço.',
    contact: { name: 'Patrícia Lemos', jobTitle: 'Governanta' },
  },
  clinic: {
    name: 'Clínica Veterinária Quatro Patas',
    document: '99.669.499/0001-91',
    phone: '(19) 95550-0117',
    email: 'contato@quatropatas.example',
    address: 'Rua dos Manacás, 63 – Guanabara, Campinas/SP',
    accessNotes: 'Há animais internados nos fundos.',
    contact: { name: 'Beatriz Sampaio', jobTitle: 'Veterinária' },
  },
  pizzeria: {
    name: 'Pizzaria Nonna Assunta',
    document: '99.706.552/0001-87',
    phone: '(19) 95550-0118',
    email: 'contato@nonnaassunta.example',
    address: 'Rua da Figueira, 1021 – Castelo, Campinas/SP',
    contact: { name: 'Enzo Marchetti', jobTitle: 'Proprietário' },
  },
  pharmacy: {
    name: 'Drogaria Santa Luzia',
    document: '99.743.605/0001-30',
    phone: '(19) 95550-0119',
    email: 'contato@santaluzia.example',
    address: 'Av. dos Cedros, 305 – Vila Industrial, Campinas/SP',
    contact: { name: 'Simone Teixeira', jobTitle: 'Farmacêutica' },
  },
  carrier: {
    name: 'Transportadora Rota Paulista',
    document: '99.780.658/0001-20',
    phone: '(19) 95550-0120',
    email: 'contato@rotapaulista.example',
    address: 'Estrada do Café, km 4 – Distrito Industrial, Sumaré/SP',
    accessNotes: 'Colete refletivo obrigatório no pátio.',
    contact: { name: 'Wagner Pacheco', jobTitle: 'Supervisor de pátio' },
  },
  butcher: {
    name: 'Casa de Carnes Boi Manso',
    document: '99.817.711/0001-10',
    phone: '(19) 95550-0121',
    email: 'contato@boimanso.example',
    address: 'Rua do Mercado, 57 – Centro, Valinhos/SP',
    contact: { name: 'José Aparecido Lima', jobTitle: 'Proprietário' },
  },
  gym: {
    name: 'Academia Ritmo Forte',
    document: '99.854.764/0001-01',
    phone: '(19) 95550-0122',
    email: 'contato@ritmoforte.example',
    address: 'Av. das Sibipirunas, 1880 – Chácara Primavera, Campinas/SP',
    contact: { name: 'Thiago Barcellos', jobTitle: 'Gerente' },
  },
  nursingHome: {
    name: 'Residencial Sênior Bem-Te-Vi',
    document: '99.891.817/0001-64',
    phone: '(19) 95550-0123',
    email: 'contato@bemtevi.example',
    address: 'Alameda das Hortênsias, 120 – Sousas, Campinas/SP',
    accessNotes: 'Avisar a enfermagem antes de começar.',
    contact: { name: 'Neusa Camargo', jobTitle: 'Enfermeira-chefe' },
  },
  cafe: {
    name: 'Café Grão & Prosa',
    document: '99.928.870/0001-92',
    phone: '(19) 95550-0124',
    email: 'contato@graoeprosa.example',
    address: 'Praça do Coreto, 14 – Centro, Vinhedo/SP',
    contact: { name: 'Isabela Fontes', jobTitle: 'Sócia' },
  },
  brewery: {
    name: 'Cervejaria Capivara',
    document: '99.DEM.016/0001-69',
    phone: '(19) 95550-0125',
    email: 'contato@capivara.example',
    address: 'Rua dos Lúpulos, 330 – Betel, Paulínia/SP',
    contact: { name: 'Otávio Krause', jobTitle: 'Mestre cervejeiro' },
  },
  house: {
    name: 'João Batista Nogueira',
    document: '999.000.101-40',
    phone: '(19) 95550-0140',
    email: 'joao.nogueira@example.com',
    address: 'Rua das Pitangueiras, 76 – Jardim Proença, Campinas/SP',
    accessNotes: 'Dois cães no quintal: tocar a campainha e aguardar.',
  },
  apartment: {
    name: 'Maria da Conceição Araújo',
    document: '999.000.102-21',
    phone: '(19) 95550-0141',
    email: 'conceicao.araujo@example.com',
    address: 'Rua dos Flamboyants, 501, ap. 82 – Bosque, Campinas/SP',
  },
  countryHouse: {
    name: 'Sebastião Ramos Vilela',
    document: '999.000.103-02',
    phone: '(19) 95550-0142',
    address: 'Estrada das Jabuticabeiras, 2200 – Joaquim Egídio, Campinas/SP',
    accessNotes: 'Porteira verde depois da ponte. Não há sinal de celular.',
  },
  townhouse: {
    name: 'Fernanda Guimarães',
    document: '999.000.104-93',
    phone: '(19) 95550-0143',
    email: 'fernanda.guimaraes@example.com',
    address: 'Rua das Quaresmeiras, 39 – Parque Prado, Campinas/SP',
  },
} satisfies Record<string, DemoClient>;

export type ClientKey = keyof typeof CLIENTS;
export const DEMO_CLIENTS: Record<ClientKey, DemoClient> = CLIENTS;

export const DEMO_SITES = {
  distributionCenter: {
    client: 'foodFactory',
    name: 'Centro de distribuição',
    address: 'Estrada dos Cafezais, 3200 – Distrito Industrial, Campinas/SP',
    accessNotes: 'Retirar crachá na portaria 2. Touca e bota obrigatórias na área de estoque.',
  },
  secondStore: {
    client: 'supermarket',
    name: 'Loja Valinhos',
    address: 'Av. dos Figos, 890 – Vila Santana, Valinhos/SP',
    accessNotes: 'Procurar o encarregado de perecíveis.',
  },
} as const;
export type SiteKey = keyof typeof DEMO_SITES;
