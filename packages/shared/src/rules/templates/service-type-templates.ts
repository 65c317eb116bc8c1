import type { ServiceCategory } from '../../schemas/catalog';
import type { Locale } from '../../schemas/company';

interface ServiceTypeTemplate {
  name: Record<Locale, string>;
  category: ServiceCategory;
  cleaningIntervalMonths?: number;
  defaultInstructions: Record<Locale, string>;
}

/**
 * The guidance is a starting text for the technical manager to review. It avoids the claims that
 * article 22 of RDC 622/2022 bans, such as "seguro" and "atóxico".
 */
export const SERVICE_TYPE_TEMPLATES: ServiceTypeTemplate[] = [
  {
    name: { 'pt-BR': 'Desinsetização', en: 'Insect control' },
    category: 'pest_control',
    defaultInstructions: {
      'pt-BR':
        'Mantenha pessoas e animais fora do local por 6 horas; crianças, gestantes, idosos e alérgicos, por 24 horas. Ventile antes de reocupar e lave os utensílios expostos.',
      en: 'Keep people and pets out for 6 hours; children, pregnant women, the elderly and people with allergies, for 24 hours. Ventilate before returning and wash exposed utensils.',
    },
  },
  {
    name: { 'pt-BR': 'Desratização', en: 'Rodent control' },
    category: 'pest_control',
    defaultInstructions: {
      'pt-BR':
        'Não abra, mova nem molhe os porta-iscas. Mantenha crianças e animais longe das iscas. Guarde alimentos e lixo em recipientes fechados.',
      en: 'Do not open, move or wet the bait stations. Keep children and pets away from the bait. Store food and waste in closed containers.',
    },
  },
  {
    name: { 'pt-BR': 'Descupinização', en: 'Termite control' },
    category: 'pest_control',
    defaultInstructions: {
      'pt-BR':
        'Mantenha o local desocupado e ventilado por 24 horas. Não acenda chamas perto das peças tratadas e não as pinte por 7 dias.',
      en: 'Keep the area vacant and ventilated for 24 hours. Keep flames away from treated wood and do not paint it for 7 days.',
    },
  },
  {
    name: { 'pt-BR': 'Controle de escorpiões', en: 'Scorpion control' },
    category: 'pest_control',
    defaultInstructions: {
      'pt-BR':
        'Vede ralos e frestas, remova entulho e examine roupas e calçados antes de usar. Em caso de picada, procure atendimento médico imediatamente.',
      en: 'Seal drains and gaps, remove debris, and check clothes and shoes before wearing them. If anyone is stung, seek medical care at once.',
    },
  },
  {
    name: { 'pt-BR': 'Controle de mosquitos', en: 'Mosquito control' },
    category: 'pest_control',
    defaultInstructions: {
      'pt-BR':
        'Elimine água parada toda semana e mantenha reservatórios tampados e calhas limpas. Ventile as áreas tratadas antes de reocupar.',
      en: 'Remove standing water every week, and keep tanks covered and gutters clear. Ventilate treated areas before returning.',
    },
  },
  {
    name: { 'pt-BR': 'Manejo de pombos', en: 'Pigeon management' },
    category: 'pest_control',
    defaultInstructions: {
      'pt-BR':
        'Não alimente as aves nem retire as barreiras instaladas. Umedeça as fezes antes de limpar e use máscara e luvas.',
      en: 'Do not feed the birds or remove the installed barriers. Dampen droppings before cleaning, and wear a mask and gloves.',
    },
  },
  {
    name: { 'pt-BR': 'Monitoramento (MIP)', en: 'Monitoring (IPM)' },
    category: 'pest_control',
    defaultInstructions: {
      'pt-BR':
        'Não mova nem obstrua os pontos de monitoramento. Anote onde e quando viu pragas e avise a nossa equipe.',
      en: 'Do not move or block the monitoring stations. Note where and when you see pests, and tell our team.',
    },
  },
  {
    name: {
      'pt-BR': "Limpeza e desinfecção de caixa d'água",
      en: 'Water tank cleaning and disinfection',
    },
    category: 'cleaning',
    cleaningIntervalMonths: 6,
    defaultInstructions: {
      'pt-BR':
        'Deixe a água correr por alguns minutos em cada torneira antes de usar. Mantenha o reservatório bem tampado.',
      en: 'Run each tap for a few minutes before using the water. Keep the tank tightly covered.',
    },
  },
  {
    name: { 'pt-BR': 'Sanitização de ambientes', en: 'Room sanitization' },
    category: 'cleaning',
    defaultInstructions: {
      'pt-BR':
        'Aguarde a secagem e ventile o local antes de reocupar. Lave as superfícies que têm contato com alimentos.',
      en: 'Let surfaces dry and ventilate the area before returning. Wash surfaces that touch food.',
    },
  },
  {
    name: { 'pt-BR': 'Limpeza de caixa de gordura', en: 'Grease trap cleaning' },
    category: 'cleaning',
    cleaningIntervalMonths: 6,
    defaultInstructions: {
      'pt-BR': 'Não despeje óleo nem restos de comida na pia. Mantenha a tampa da caixa vedada.',
      en: 'Do not pour oil or food scraps down the sink. Keep the lid of the trap sealed.',
    },
  },
];
