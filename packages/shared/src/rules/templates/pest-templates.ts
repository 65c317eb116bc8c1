import type { Pest } from '../../schemas/catalog';
import type { Locale } from '../../schemas/company';

interface PestTemplate extends Pick<Pest, 'scientificName' | 'defaultWarrantyDays'> {
  name: Record<Locale, string>;
}

function definePest(
  portugueseName: string,
  englishName: string,
  scientificName: string | null,
  defaultWarrantyDays: number,
): PestTemplate {
  return {
    name: { 'pt-BR': portugueseName, en: englishName },
    scientificName,
    defaultWarrantyDays,
  };
}

/** The warranty periods are starting values for the technical manager to review. */
export const PEST_TEMPLATES: PestTemplate[] = [
  definePest('Barata-de-esgoto', 'American cockroach', 'Periplaneta americana', 90),
  definePest('Barata-francesinha', 'German cockroach', 'Blattella germanica', 90),
  definePest('Ratazana', 'Brown rat', 'Rattus norvegicus', 90),
  definePest('Rato-de-telhado', 'Roof rat', 'Rattus rattus', 90),
  definePest('Camundongo', 'House mouse', 'Mus musculus', 90),
  definePest('Cupim-subterrâneo', 'Subterranean termite', 'Coptotermes gestroi', 365),
  definePest('Cupim-de-madeira-seca', 'Drywood termite', 'Cryptotermes brevis', 365),
  definePest('Broca', 'Wood borer', null, 180),
  definePest('Formiga', 'Ant', null, 90),
  definePest('Mosquito-da-dengue', 'Dengue mosquito', 'Aedes aegypti', 30),
  definePest('Pernilongo', 'Southern house mosquito', 'Culex quinquefasciatus', 30),
  definePest('Mosca', 'House fly', 'Musca domestica', 30),
  definePest('Escorpião-amarelo', 'Yellow scorpion', 'Tityus serrulatus', 30),
  definePest('Aranha', 'Spider', null, 90),
  definePest('Pulga', 'Flea', null, 30),
  definePest('Carrapato', 'Tick', null, 30),
  definePest('Percevejo-de-cama', 'Bed bug', 'Cimex lectularius', 30),
  definePest('Traça', 'Silverfish', null, 90),
  definePest('Caruncho', 'Grain weevil', null, 30),
  definePest('Pombo', 'Pigeon', 'Columba livia', 90),
];
