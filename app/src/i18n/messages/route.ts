import { defineMessages } from '../defineMessages';

export const route = defineMessages({ en: {}, fi: {}, sv: {} });
