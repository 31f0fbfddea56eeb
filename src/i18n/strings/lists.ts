import {defineStrings} from '../defineStrings';

export const lists = defineStrings({en: {}, es: {}});
