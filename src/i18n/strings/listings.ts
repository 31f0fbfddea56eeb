import {defineStrings} from '../defineStrings';

export const listings = defineStrings({en: {}, es: {}});
