import {defineStrings} from '../defineStrings';

export const year = defineStrings({en: {}, es: {}});
