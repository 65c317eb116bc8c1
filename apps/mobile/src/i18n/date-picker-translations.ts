import { en, pt, registerTranslation } from 'react-native-paper-dates';

registerTranslation('en', en);
registerTranslation('pt-BR', pt);
