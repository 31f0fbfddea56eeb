import {defineStrings} from '../defineStrings';

export const moderation = defineStrings({en: {}, es: {}});
