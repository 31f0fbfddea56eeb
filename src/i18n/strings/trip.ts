import {defineStrings} from '../defineStrings';

export const trip = defineStrings({en: {}, es: {}});
