import {defineStrings} from '../defineStrings';

export const topFive = defineStrings({en: {}, es: {}});
