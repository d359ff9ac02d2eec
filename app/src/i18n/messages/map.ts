import { defineMessages } from '../defineMessages';

export const map = defineMessages({ en: {}, fi: {}, sv: {} });
