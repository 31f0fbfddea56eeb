import {defineStrings} from '../defineStrings';

export const share = defineStrings({en: {}, es: {}});
