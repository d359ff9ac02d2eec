import { defineMessages } from '../defineMessages';

export const lists = defineMessages({ en: {}, fi: {}, sv: {} });
