import {defineStrings} from '../defineStrings';

export const friends = defineStrings({en: {}, es: {}});
