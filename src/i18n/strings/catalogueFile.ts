import {defineStrings} from '../defineStrings';

export const catalogueFile = defineStrings({en: {}, es: {}});
